import { Redirect, router } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';
import { currentAccount } from '@/stores/session';

export interface Handoff<Props> {
  open: (props: Props) => void;
  /** Makes the route's component. After a reload there is nothing to show, so it leads home. */
  receive: (Screen: ComponentType<Props>) => () => ReactNode;
}

/** Opens a screen on things that do not fit an address, such as 500 chosen trees. */
export function handoff<Props extends object>(route: string): Handoff<Props> {
  // By account, so that a browser's Forward button cannot show one keeper's form to the next.
  const handed = new WeakMap<object, Props>();
  return {
    open(props) {
      handed.set(currentAccount(), props);
      router.navigate(route);
    },
    receive: (Screen) =>
      function Received() {
        const [props] = useState(() => handed.get(currentAccount()));
        return props ? <Screen {...props} /> : <Redirect href="/" />;
      },
  };
}
