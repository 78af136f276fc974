import { Redirect, router } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';

export interface Handoff<Props> {
  open: (props: Props) => void;
  /** Makes the route's component. After a reload there is nothing to show, so it leads home. */
  receive: (Screen: ComponentType<Props>) => () => ReactNode;
}

/** Opens a screen on things that do not fit an address, such as 500 chosen trees. */
export function handoff<Props extends object>(route: string): Handoff<Props> {
  let handed: Props | undefined;
  return {
    open(props) {
      handed = props;
      router.navigate(route);
    },
    receive: (Screen) =>
      function Received() {
        const [props] = useState(handed);
        return props ? <Screen {...props} /> : <Redirect href="/" />;
      },
  };
}
