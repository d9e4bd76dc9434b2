import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

/** Drags a cook's card to the left, as the native detector reports it, and presses "Complete". */
export async function swipeToComplete(cookId) {
  const row = await screen.findByTestId(`swipe-${cookId}`);
  const [{ props: detector }] = row.queryAll((element) => element.props.handlerTags !== undefined);
  await act(() =>
    detector.onGestureHandlerEvent({
      handlerTag: detector.handlerTags[0],
      state: State.ACTIVE,
      handlerData: { translationX: -120 },
    }),
  );

  // The action's pointerEvents is an animated style, which Jest never applies, so user.press would
  // find it blocked. The end-to-end tests press it with a real touch.
  const { props: button } = await screen.findByRole('button', { name: 'Complete' });
  await act(async () => button.onClick({ nativeEvent: {} }));
}
