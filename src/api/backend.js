import {settings} from '../device/settings';
import {createSender} from './http';
import {createPublicApi} from './PublicApi';

// The backend at the address that this build is set to use.
export const baseURL = settings.serverUrl;
export const send = createSender(baseURL);
export const publicApi = createPublicApi(send);
