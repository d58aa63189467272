export { AuthenticatorScreen as default } from '@/features/authenticator/AuthenticatorScreen';
