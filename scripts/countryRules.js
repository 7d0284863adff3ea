// What applies in each country, by ISO 3166-1 code. generate-local-rules.js maps it to positions.

// The licence-free LoRa bands of these countries exclude 869.525 MHz. Sources: Meshtastic's "LoRa
// Region by Country", its firmware's regions, and the LoRaWAN channel plans by country of May 2023.
const BAND_PROHIBITED_CODES = [
  'AG AI AR BB BM BO BR BS BZ CA CL CO CR CU DM DO EC GD GT HN JM KN LC MS MX NI PA PE PR PY SR SV',
  'TC TT US UY VC VE VG VI',
  'BD CN HK ID IL IN JO JP KH KR KZ LA LK MM MO MY NP PH PK PS RU SG TH TW VN',
  'AS AU CK GU MP NZ PG SB TO',
  'DZ TZ',
].join(' ');

// Source: the Android Open Source Project's emergency number database. This has the number for all
// services; failing that, the one for both ambulance and fire service; failing that, the police's.
const CODES_BY_EMERGENCY_NUMBER = [
  ['000', 'AU'],
  ['15', 'PK'],
  ['100', 'IL NP PS'],
  ['105', 'PE'],
  ['106', 'CU'],
  ['110', 'BO CN'],
  ['111', 'NZ'],
  ['113', 'VN'],
  ['119', 'JP KR TW'],
  ['123', 'CO'],
  ['133', 'CL'],
  ['190', 'BR'],
  ['191', 'TH'],
  [
    '911',
    'AG AI AR AS AW BM BZ CA CR DO EC FJ GD GU HN JO KY LC MP MX PA PH PR PY SV TC US UY VC VE VG VI',
  ],
  ['919', 'BS'],
  ['995', 'SG'],
  ['999', 'BD BH CK FK GB HK KE MO MY QA SC UG'],
  ['9999', 'OM'],
];

/** Every GSM phone treats 112 as an emergency call. */
export const DEFAULT_RULES = {isBandProhibited: false, emergencyNumber: '112'};

/** @returns {LocalRules} */
export const getCountryRules = countryCode => {
  const hasCountry = codes => codes.split(' ').includes(countryCode);
  const numberEntry = CODES_BY_EMERGENCY_NUMBER.find(([, codes]) => hasCountry(codes));
  return {
    isBandProhibited: hasCountry(BAND_PROHIBITED_CODES),
    emergencyNumber: numberEntry?.[0] ?? DEFAULT_RULES.emergencyNumber,
  };
};
