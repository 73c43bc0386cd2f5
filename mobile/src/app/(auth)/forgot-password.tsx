export { PasswordResetScreen as default } from '../../features/auth/password-reset-screen';
