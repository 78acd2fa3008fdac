import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { locationPermission, roughPosition } from '../lib/location';
import { showToast } from '../stores/messages';
import { destinationNear } from '../utils/destinations';

// Read again whenever the app comes to the front, since it can change in the system's settings.
const PERMISSION = {
  queryKey: ['locationPermission'],
  queryFn: locationPermission,
  networkMode: 'always',
  refetchOnWindowFocus: 'always',
};

/**
 * "Near me": explains itself before the system asks, and is no longer `offered` once refused.
 * `prompt` holds the props of NearMeDialog.
 * @param {(destination: import('../utils/destinations').Destination) => void} onFound
 */
export default function useNearMe(onFound) {
  const queryClient = useQueryClient();
  const { data: permission } = useQuery(PERMISSION);
  const [explaining, setExplaining] = useState(false);

  const position = useMutation({
    mutationFn: roughPosition,
    onSuccess(point) {
      queryClient.setQueryData(PERMISSION.queryKey, point ? 'granted' : 'denied');
      if (!point) showToast('Location is off. Type a place instead.', 'bad');
    },
    onError: () => showToast("We couldn't find where you are. Type a place instead.", 'bad'),
  });

  function locate() {
    setExplaining(false);
    // Given here, the callback is dropped if the traveller has left the screen by then.
    position.mutate(undefined, { onSuccess: (point) => point && onFound(destinationNear(point)) });
  }

  return {
    offered: permission === 'granted' || permission === 'undetermined',
    locating: position.isPending,
    ask: () => (permission === 'granted' ? locate() : setExplaining(true)),
    prompt: { open: explaining, onAllow: locate, onClose: () => setExplaining(false) },
  };
}
