/** Where a country has separate numbers, this is the one for the police. */
const countryCodesByNumber: Record<string, string> = {
  '000': 'AU',
  '100': 'IL NP',
  '105': 'PE',
  '110': 'CN JP TW',
  '111': 'NZ',
  '113': 'VN',
  '119': 'JM LK',
  '122': 'EG',
  '123': 'CO',
  '133': 'CL',
  '15': 'PK',
  '190': 'BR',
  '191': 'TH',
  '911': 'AR CA CR DO EC JO MX PA PH PR PY SA US UY VE',
  '999': 'AE BD BH GB GG GI HK IM JE KE MO MY QA SG TT UG',
};

/** The number of the European Union and India. Mobile phones everywhere treat it as an emergency call. */
const DEFAULT_EMERGENCY_NUMBER = '112';

export function getEmergencyNumber(countryCode: string): string {
  const entry = Object.entries(countryCodesByNumber).find(([, countryCodes]) =>
    countryCodes.split(' ').includes(countryCode),
  );
  return entry?.[0] ?? DEFAULT_EMERGENCY_NUMBER;
}
