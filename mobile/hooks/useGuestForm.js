import { guestFormSchema } from '@roomwren/rules/guest';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { DEVICE } from '../constants/device';
import { keepForm, pay, useCheckoutStore } from '../stores/checkout';
import { useProfile } from '../stores/profile';
import { useReferenceStore } from '../stores/reference';
import { useUser } from '../stores/session';
import useSchemaForm from './useSchemaForm';

// Leaves a field's label in view when the screen scrolls to its input.
const LABEL_ROOM = 64;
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

  function reveal(input) {
    const scroller = scrollRef.current;
    input.focus();
    input.measureLayout(scroller.getInnerViewRef(), (_, y) =>
      scroller.scrollTo({ y: y - LABEL_ROOM }),
    );
  }

  // The fields lie below the price, so a fault has to be brought into view.
  async function submit() {
    await form.handleSubmit();
    const faulty = [...inputs.keys()].find((name) => form.getFieldMeta(name)?.errors.length > 0);
    if (faulty) reveal(inputs.get(faulty));
    else Keyboard.dismiss();
  }

  return { form, inputs, programme, scrollRef, submit };
}
