import { guestFormSchema } from '@roomwren/rules/guest';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { DEVICE } from '../constants/device';
import { scrollToInput } from '../lib/keyboard';
import { keepForm, pay, useCheckoutStore } from '../stores/checkout';
import { useProfile } from '../stores/profile';
import { useReferenceStore } from '../stores/reference';
import { useUser } from '../stores/session';
import useSchemaForm from './useSchemaForm';

const SCHEMA = guestFormSchema(DEVICE.country);

/** A checkout's guest form, filled from the last one, the account and the hotel's programme. */
export default function useGuestForm(draft) {
  const { email } = useUser();
  const { memberNumbers } = useProfile();
  const guest = useCheckoutStore((state) => state.guest);
  const programme = useReferenceStore(({ programmes }) =>
    programmes.find(({ chains }) => chains.some(({ code }) => code === draft.hotel.chainCode)),
  );
  const scrollRef = useRef(null);
  const [inputs] = useState(() => new Map());
  const [defaultValues] = useState({
    guest: { firstName: '', lastName: '', email, phone: '', ...guest },
    memberNumber: draft.memberNumber ?? memberNumbers[programme?.id] ?? '',
    specialRequest: draft.specialRequest,
  });
  const form = useSchemaForm({ schema: SCHEMA, defaultValues, onChange: keepForm, onSubmit: pay });

  // The fields are below the price breakdown, so the first invalid one may be off screen.
  async function submit() {
    await form.handleSubmit();
    const hasErrors = (name) => form.getFieldMeta(name)?.errors.length > 0;
    const invalidInput = inputs.get([...inputs.keys()].find(hasErrors));
    if (invalidInput) {
      invalidInput.focus();
      scrollToInput(scrollRef.current, invalidInput);
    } else {
      Keyboard.dismiss();
    }
  }

  return { form, inputs, programme, scrollRef, submit };
}
