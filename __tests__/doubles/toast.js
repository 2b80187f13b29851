import {phone} from './phone';

const show = message => {
  phone.toasts.push(message);
};

export default {SHORT: 0, LONG: 1, show, showWithGravity: show};
