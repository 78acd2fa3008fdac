import { useState } from 'react';
import { Header, Screen } from '../ui';
import ChangeStaySheet from './ChangeStaySheet';
import DeadEnd from './DeadEnd';

/** Where a link to Results lands when it has lost its dates, or its place too. */
export default function IncompleteLink({ where }) {
  const [choosing, setChoosing] = useState(false);
  return (
    <Screen scroll={false} header={<Header title="Hotels" />}>
      {where ? (
        <DeadEnd
          icon="calendar-outline"
          title="When are you going?"
          message="This link says where to look, but its dates or guests are missing."
          action={{ title: 'Choose dates', onPress: () => setChoosing(true) }}
        />
      ) : (
        <DeadEnd
          icon="link-outline"
          title="This link is incomplete"
          message="It doesn't say where to look. Part of it may have been cut off."
        />
      )}
      <ChangeStaySheet
        open={choosing}
        where={where}
        stay={null}
        onClose={() => setChoosing(false)}
      />
    </Screen>
  );
}
