export { AccountLayout as default } from '../../features/navigation/account-layout';

export const unstable_settings = { anchor: 'index' };
