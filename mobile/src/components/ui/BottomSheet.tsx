import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Overlay } from './Overlay';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** A sheet that is open while it is mounted. */
export function BottomSheet(props: SheetProps): ReactNode {
  // A field of the screen below would otherwise keep the keyboard open over the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay>
      <SheetFrame {...props} />
    </Overlay>
  );
}
