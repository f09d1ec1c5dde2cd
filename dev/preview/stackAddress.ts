import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { derivePorts } from '../stack/derivePorts';

// Read at run time: a value inlined at build time would stay in Metro's cache after PORT_BASE changes.
const previewAuthority = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
const [previewHost = '', previewPort] = String(previewAuthority).split(':');

export const host = previewHost;
export const ports = derivePorts(Number(previewPort));
export const publicOrigin = `http://${host}:${ports.functions}`;
export const controlUrl = `http://${host}:${ports.control}`;
