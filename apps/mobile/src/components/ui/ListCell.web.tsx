import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

const USUAL_HEIGHT = 86;

interface ListCellProps extends ViewProps {
  ref: Ref<Pick<HTMLElement, 'clientWidth' | 'clientHeight'>>;
}

/**
 * A screen under another is `display: none`. FlashList would measure its rows as 0 high and draw them all
 * to fill the view, so a hidden row answers with its last height.
 */
export default function ListCell({ ref, ...props }: ListCellProps): ReactNode {
  const cell = useRef<HTMLElement>(null);
  const height = useRef(USUAL_HEIGHT);
  useImperativeHandle(
    ref,
    () => ({
      get clientWidth() {
        return cell.current?.clientWidth ?? 0;
      },
      get clientHeight() {
        if (cell.current?.offsetParent) height.current = cell.current.clientHeight;
        return height.current;
      },
    }),
    [],
  );
  return <View ref={cell as never} {...props} />;
}
