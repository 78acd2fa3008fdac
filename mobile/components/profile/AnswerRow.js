import { useState } from 'react';
import useAnswersForm from '../../hooks/useAnswersForm';
import { Button, ListRow, Sheet } from '../ui';

function AnswerSheet({ Answer, ...sheet }) {
  const form = useAnswersForm(sheet.onClose);
  return (
    <Sheet {...sheet} footer={<Button title="Done" onPress={() => form.handleSubmit()} />}>
      <Answer form={form} />
    </Sheet>
  );
}

/** A row that shows one answer, and edits it in a sheet with the quiz's own field. */
export default function AnswerRow({ Answer, title, tall, ...row }) {
  // Each opening has a new form, which starts from the profile as it then stands.
  const [{ open, openings }, setSheet] = useState({ open: false, openings: 0 });
  return (
    <>
      <ListRow {...row} onPress={() => setSheet({ open: true, openings: openings + 1 })} />
      <AnswerSheet
        key={openings}
        Answer={Answer}
        title={title ?? row.label}
        tall={tall}
        open={open}
        onClose={() => setSheet({ open: false, openings })}
      />
    </>
  );
}
