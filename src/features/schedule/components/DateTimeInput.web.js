import { radii, typography, useTheme } from '../../../shared/theme';

export function DateTimeInput({ mode, label, value, onChange, onSubmit }) {
  const { colors } = useTheme();
  const style = {
    boxSizing: 'border-box',
    width: '100%',
    height: 50,
    padding: '0 12px',
    border: `1px solid ${colors.controlBorder}`,
    borderRadius: radii.control,
    background: colors.surface,
    color: colors.text,
    font: `${typography.body.fontSize}px -apple-system, "Segoe UI", Roboto, sans-serif`,
  };
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      onKeyDown={(event) => event.key === 'Enter' && onSubmit()}
      style={style}
    />
  );
}
