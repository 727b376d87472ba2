export { AccountLayout as default } from '@/features/shell/account-layout';

export const unstable_settings = { anchor: '(tabs)' };
