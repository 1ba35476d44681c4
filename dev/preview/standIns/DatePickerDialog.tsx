import { format, parse } from 'date-fns';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { Modal } from 'react-native';

import type { DatePickerProps } from '@/device/datePicker';

const INPUTS = {
  date: { label: 'Picked date', pattern: 'yyyy-MM-dd' },
  time: { label: 'Picked time', pattern: 'HH:mm' },
};

export function DatePickerDialog(props: DatePickerProps): ReactElement {
  const { mode, value, minimumDate, onConfirm, onDismiss } = props;
  const { label, pattern } = INPUTS[mode];
  const [text, setText] = useState(format(value, pattern));

  function confirmValue(): void {
    const pickedValue = parse(text, pattern, value);

    // The phone's date picker keeps the time of day.
    if (mode === 'date') pickedValue.setHours(value.getHours(), value.getMinutes());
    onConfirm(pickedValue);
  }

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <div style={styles.backdrop}>
        <form action={confirmValue} style={styles.dialog}>
          <label style={styles.label}>
            {label}
            <input
              required
              type={mode}
              value={text}
              min={mode === 'date' && minimumDate ? format(minimumDate, pattern) : undefined}
              onChange={(event) => setText(event.target.value)}
              style={styles.control}
            />
          </label>
          <button type="button" onClick={onDismiss} style={styles.control}>
            Dismiss
          </button>
          <button type="submit" style={styles.control}>
            OK
          </button>
        </form>
      </div>
    </Modal>
  );
}

const styles = {
  backdrop: { flex: 1, display: 'grid', placeItems: 'center', background: '#0008' },
  dialog: {
    display: 'grid',
    gridTemplateColumns: '120px 120px',
    gap: 12,
    padding: 20,
    borderRadius: 20,
    colorScheme: 'light dark',
    background: 'Canvas',
    color: 'CanvasText',
    font: '16px system-ui, sans-serif',
  },
  label: { display: 'grid', gap: 8, gridColumn: 'span 2' },
  control: { minHeight: 48, font: 'inherit' },
} satisfies Record<string, CSSProperties>;
