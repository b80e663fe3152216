import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { press } from '../../../../dev/jest/interactions';
import { App } from '../../../app/App';
import { createContainer } from '../../../app/container';
import { createDowntownDevice, DOWNTOWN, launchWithLabels } from './arDriver';
import { VIEWPORT } from './fixtures';

const { width, height } = VIEWPORT;
const METRICS = { frame: { x: 0, y: 0, width, height }, insets: { top: 0, bottom: 0, left: 0, right: 0 } };
const LEVEL_IN_DOWNTOWN = { ...DOWNTOWN, pitch: '0' };

beforeAll(() => Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } }));

/** An anchor starts at the centre of the screen, and moves by transform. */
async function expectLakeTowerAt(expectedX: number) {
  await waitFor(() => {
    const anchor = screen.getByTestId('ar-anchor-Lake Tower', { includeHiddenElements: true });
    const [{ translateX }] = anchor.props.jestAnimatedStyle.value.transform;
    expect(width / 2 + translateX).toBeCloseTo(expectedX, 1);
  });
}

const pressButton = (name: string) => press(screen.getByRole('button', { name }));

it.each(['en', 'ar'])('anchors a tower 10° to the right at x = 309.6 in language %s', async language => {
  await launchWithLabels({ ...LEVEL_IN_DOWNTOWN, language });

  await expectLakeTowerAt(309.6);
});

it('moves the labels with the sensors, without a React render', async () => {
  const device = createDowntownDevice(LEVEL_IN_DOWNTOWN);
  // The fake camera draws its image with React, which a real camera does not.
  Object.assign(device.camera, { Preview: () => null });
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <SafeAreaProvider initialMetrics={METRICS}>
        <App container={createContainer(device)} />
      </SafeAreaProvider>
    </Profiler>,
  );
  await expectLakeTowerAt(309.6);
  onRender.mockClear();

  act(() => {
    for (let index = 0; index < 180; index++) {
      device.motionSensors.emitSample({ headingDeg: 194 });
    }
  });

  await expectLakeTowerAt(263.3);
  expect(onRender).not.toHaveBeenCalled();
});

describe('alignment', () => {
  async function dragOutline(translationX: number) {
    await pressButton('Align labels');
    await act(async () =>
      fireGestureHandler(getByGestureTestId('ar-drag'), [
        { state: State.BEGAN, translationX: 0 },
        { state: State.ACTIVE, translationX: 0 },
        { translationX },
        { state: State.END, translationX },
      ]),
    );
  }

  it('cancels a compass error of 4°', async () => {
    await launchWithLabels({ ...LEVEL_IN_DOWNTOWN, compassError: '4' });

    await dragOutline(45.37);
    await pressButton('Done');

    await expectLakeTowerAt(309.6);
  });

  it('can be reset', async () => {
    await launchWithLabels(LEVEL_IN_DOWNTOWN);
    await dragOutline(45);

    await pressButton('Reset');
    await pressButton('Done');

    await expectLakeTowerAt(309.6);
  });
});
