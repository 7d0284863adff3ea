import {act, fireEvent, render, screen, within} from '@testing-library/react-native';
import {View} from 'react-native';

import App from '../../App';
import FakeMapView from '../fakes/FakeMapView';
import {FakeCameraView, FakeQrScannerView} from '../fakes/nativeViews';

const NATIVE_VIEWS = {
  MapView: FakeMapView,
  QrScannerView: FakeQrScannerView,
  CameraView: FakeCameraView,
};
const TRANSITION_MS = 1000;

/**
 * Renders the real App for each of `phones`, which have the type APP_PHONE. Returns one view per
 * phone: Testing Library's queries, limited to that phone, and the actions of a user.
 */
export const renderPhones = async (simulation, phones) => {
  /** Advances the virtual clock, then finishes the animations, which run on Jest's fake timers. */
  const advanceTime = async durationMs => {
    await act(() => simulation.advanceTime(durationMs));
    await act(() => {
      jest.advanceTimersByTime(TRANSITION_MS);
      return simulation.advanceTime(0);
    });
  };

  /** Runs anything that changes a rendered phone, and waits until its screens have settled. */
  const runAction = async action => {
    let result;
    await act(async () => {
      result = await action();
    });
    await advanceTime(0);
    return result;
  };

  const createView = (_, index) => {
    const queries = within(screen.getByTestId(`phone-${index}`));
    const pressElement = element => runAction(() => fireEvent.press(element));
    return {
      ...queries,
      advanceTime,
      runAction,
      pressElement,
      // A dialog's button comes after the screen's button of the same name.
      pressButton: name => pressElement(queries.getAllByRole('button', {name}).at(-1)),
      pressTab: name => pressElement(queries.getByRole('tab', {name})),
      typeText: (label, text) =>
        runAction(() => fireEvent.changeText(queries.getByLabelText(label), text)),
      scanCode: text =>
        runAction(() => fireEvent(queries.getByTestId('qr-scanner'), 'codeScanned', text)),
    };
  };

  const renderPhone = ({runtime}, index) => (
    <View key={index} testID={`phone-${index}`}>
      <App runtime={runtime} nativeViews={NATIVE_VIEWS} />
    </View>
  );

  render(<View>{phones.map(renderPhone)}</View>);
  await advanceTime(0);
  return phones.map(createView);
};
