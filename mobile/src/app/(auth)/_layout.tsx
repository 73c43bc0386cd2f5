export { AuthLayout as default } from '../../features/navigation/auth-layout';

export const unstable_settings = { anchor: 'sign-in' };
