import { selectBrokerSuggestions } from './brokerSuggestions';

const SUMMIT = { name: 'Summit Freight', email: 'ap@summit.test' };
const SUMMIT_WEST = { name: 'Summit Freight West', email: null };
const ORWICK = { name: 'Orwick', email: null };

it.each([
  ['nothing for a blank name', ' ', '', []],
  ['the names that contain the text in any case', 'FREI', '', [SUMMIT, SUMMIT_WEST]],
  ['only the exact match while its email is missing', 'summit freight', '', [SUMMIT]],
  ['nothing once name and email are entered', 'Summit Freight', 'pod@summit.test', []],
  ['nothing for an exact match that has no email', 'Orwick', '', []],
])('suggests %s', (_description, name, email, expectedSuggestions) => {
  const suggestions = selectBrokerSuggestions([SUMMIT, SUMMIT_WEST, ORWICK], { name, email });

  expect(suggestions).toEqual(expectedSuggestions);
});

it('suggests a repeated broker once, with its first known email', () => {
  const candidates = [{ ...SUMMIT, email: null }, SUMMIT, { ...SUMMIT, email: 'old@summit.test' }];

  expect(selectBrokerSuggestions(candidates, { name: 'sum', email: '' })).toEqual([SUMMIT]);
});
