import { Platform } from 'react-native';

import { confirmAction } from '@/store/dialogStore';

/** The system's own name for background access. */
export const ALWAYS_OPTION_LABEL = Platform.OS === 'ios' ? 'Always' : 'Allow all the time';

const DISCLOSURE_PARAGRAPHS = [
  'Dockmile collects your location to update the status and ETA of your load, even when the app is closed or not in use. It starts when you accept and stops when you deliver.',
  "Your company's dispatchers see it. So does a broker who has the load's tracking link, without your name or phone number.",
  `Allow location, and then choose “${ALWAYS_OPTION_LABEL}”. Without it, you update the status yourself.`,
];

/** The app stores require this disclosure before the system's location prompts. */
export function confirmLocationDisclosure(confirmLabel: string): Promise<boolean> {
  return confirmAction({
    title: 'Location sharing',
    message: DISCLOSURE_PARAGRAPHS.join('\n\n'),
    confirmLabel,
  });
}
