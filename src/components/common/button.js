import {CARD_RADIUS} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import AppText from './app_text';
import Icon from './icon';
import Touchable from './touchable';

const TONES = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'onDanger',
  link: 'accentText',
  dangerLink: 'danger',
};

export default function Button({
  title,
  icon,
  kind = 'primary',
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      label={title}
      style={[styles.button, styles[kind], style]}
      {...props}>
      {icon && <Icon name={icon} tone={TONES[kind]} size={18} />}
      <AppText type="strong" tone={TONES[kind]} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: CARD_RADIUS,
  },
  title: {flexShrink: 1, textAlign: 'center'},
  primary: {backgroundColor: colors.accent},
  secondary: {borderWidth: 1, borderColor: colors.outline},
  danger: {backgroundColor: colors.danger},
  link: {paddingHorizontal: 8},
  dangerLink: {paddingHorizontal: 8},
}));
