import { memberNumberSchema } from '@roomwren/rules/profile';
import { useState } from 'react';
import * as v from 'valibot';
import useSchemaForm from '../../hooks/useSchemaForm';
import { changeProfile, useProfile } from '../../stores/profile';
import { Button, FormField, ListRow, Sheet } from '../ui';

const schema = v.object({ number: memberNumberSchema });

/** One of the traveller's programmes, with a sheet for its member number. */
export default function MembershipRow({ programme: { id, name } }) {
  const { memberNumbers } = useProfile();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const form = useSchemaForm({
    schema,
    defaultValues: { number: memberNumbers[id] ?? '' },
    onSubmit: close,
    onChange(typed) {
      const read = v.safeParse(schema, typed);
      if (read.success)
        changeProfile({ memberNumbers: { ...memberNumbers, [id]: read.output.number } });
    },
  });

  return (
    <>
      <ListRow
        icon="ribbon-outline"
        tone="caution"
        label={name}
        hint={memberNumbers[id] ? `Member ${memberNumbers[id]}` : 'Add your member number'}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={close}
        title={name}
        footer={<Button title="Done" onPress={() => form.handleSubmit()} />}
      >
        <FormField
          form={form}
          name="number"
          label="Member number"
          hint="Optional. It goes to the seller when you book one of this programme's hotels."
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={() => form.handleSubmit()}
        />
      </Sheet>
    </>
  );
}
