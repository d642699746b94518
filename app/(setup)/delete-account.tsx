// A person without a company, such as a deactivated driver, cannot open Settings.
export { DeleteAccountScreen as default } from '@/components/settings/DeleteAccountScreen';
