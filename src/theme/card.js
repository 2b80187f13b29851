import {CARD_RADIUS} from './metrics';

export const cardStyle = colors => ({
  borderRadius: CARD_RADIUS,
  borderWidth: 1,
  borderColor: colors.cardBorder,
  backgroundColor: colors.card,
});
