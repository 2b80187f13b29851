import Share from 'react-native-share';

export const hasShareSheet = true;

// Cancelling the sheet is no failure.
export const shareText = ({title, text}) =>
  Share.open({title, subject: title, message: text, failOnCancel: false});
