import type { Photo } from '@bonsai/domain';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useSession } from './session';

/** One photo for each file that is on this device alone. Undefined until the files have been checked. */
export function useWaitingPhotos(): Photo[] | undefined {
  const account = useSession((session) => session.account);
  const [waiting, setWaiting] = useState<Photo[]>();
  useEffect(() => {
    let latest = 0;
    const check = (): void => {
      latest += 1;
      const turn = latest;
      void account?.uploader.waitingPhotos().then((photos) => {
        if (turn === latest) setWaiting((shown) => (shallow(shown, photos) ? shown : photos));
      });
    };
    check();
    return account?.replica.view.subscribe(check);
  }, [account]);
  return waiting;
}
