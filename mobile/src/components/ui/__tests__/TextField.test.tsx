import { fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { Profiler, useLayoutEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { TextField } from '../TextField';

/** Passes the text to its field one commit late, as an `Overlay` does. */
function DelayedField() {
  const [text, setText] = useState('Lot');
  const [delayedText, setDelayedText] = useState(text);

  // eslint-disable-next-line react-hooks/set-state-in-effect -- The delay is the subject.
  useLayoutEffect(() => setDelayedText(text), [text]);

  return <TextField label="Location" value={delayedText} onChangeText={setText} />;
}

test('no commit holds the old text when the value arrives one commit late', () => {
  const onRender = jest.fn();
  render(
    <Profiler id="field" onRender={onRender}>
      <DelayedField />
    </Profiler>,
  );
  const committedValues = new Set<string>();
  onRender.mockImplementation(() =>
    committedValues.add(screen.getByLabelText('Location').props.value),
  );

  fireEvent.changeText(screen.getByLabelText('Location'), 'Lot B');

  expect([...committedValues]).toEqual(['Lot B']);
});

test('text that the owner does not accept is reverted', () => {
  render(<TextField label="Location" value="Lot" />);

  fireEvent.changeText(screen.getByLabelText('Location'), 'Lot B');

  expect(screen.getByLabelText('Location')).toHaveDisplayValue('Lot');
});

test('an error is announced on iOS, which has no live regions', async () => {
  await renderAsync(<TextField label="Location" error="Required" />);

  const expected = Platform.OS === 'ios' ? [['Required']] : [];
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(expected);
});
