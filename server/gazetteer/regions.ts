/** Other names of countries, by their ISO codes. */
const COUNTRIES: Record<string, string> = {
  US: 'USA of America',
  GB: 'UK Great Britain',
  AE: 'UAE',
  NL: 'the Holland',
  TR: 'Turkey',
  CZ: 'Czech Republic',
  CI: 'Ivory Coast',
  DE: 'Deutschland',
  CN: 'PRC',
};

/** The states, provinces and nations that people name after a town, by country and GeoNames' code. */
const STATES: Record<string, Record<string, string>> = {
  // prettier-ignore
  US: {
    AL: 'Alabama', AK: 'Alaska', AZ: 'Arizona', AR: 'Arkansas', CA: 'California', CO: 'Colorado', CT: 'Connecticut',
    DE: 'Delaware', DC: 'District of Columbia', FL: 'Florida', GA: 'Georgia', HI: 'Hawaii', ID: 'Idaho',
    IL: 'Illinois', IN: 'Indiana', IA: 'Iowa', KS: 'Kansas', KY: 'Kentucky', LA: 'Louisiana', ME: 'Maine',
    MD: 'Maryland', MA: 'Massachusetts', MI: 'Michigan', MN: 'Minnesota', MS: 'Mississippi', MO: 'Missouri',
    MT: 'Montana', NE: 'Nebraska', NV: 'Nevada', NH: 'New Hampshire', NJ: 'New Jersey', NM: 'New Mexico',
    NY: 'New York', NC: 'North Carolina', ND: 'North Dakota', OH: 'Ohio', OK: 'Oklahoma', OR: 'Oregon',
    PA: 'Pennsylvania', RI: 'Rhode Island', SC: 'South Carolina', SD: 'South Dakota', TN: 'Tennessee', TX: 'Texas',
    UT: 'Utah', VT: 'Vermont', VA: 'Virginia', WA: 'Washington', WV: 'West Virginia', WI: 'Wisconsin', WY: 'Wyoming',
  },
  // prettier-ignore
  CA: {
    '01': 'Alberta AB', '02': 'British Columbia BC', '03': 'Manitoba MB', '04': 'New Brunswick NB',
    '05': 'Newfoundland and Labrador NL', '07': 'Nova Scotia NS', '08': 'Ontario ON', '09': 'Prince Edward Island PE PEI',
    '10': 'Quebec QC', '11': 'Saskatchewan SK', '12': 'Yukon YT', '13': 'Northwest Territories NT', '14': 'Nunavut NU',
  },
  // prettier-ignore
  AU: {
    '01': 'Australian Capital Territory ACT', '02': 'New South Wales NSW', '03': 'Northern Territory NT',
    '04': 'Queensland QLD', '05': 'South SA', '06': 'Tasmania TAS', '07': 'Victoria VIC', '08': 'Western WA',
  },
  GB: { ENG: 'England', SCT: 'Scotland', WLS: 'Wales', NIR: 'Northern Ireland' },
};

const countries = new Intl.DisplayNames('en', { type: 'region' });

/** How a region is shown, and all that it may be called. `code` is a line of `TownColumns.regions`. */
export function namesOfRegion(code: string): { label: string; names: string } {
  const [country, state] = [code.slice(0, 2), code.slice(2)];
  const label = [country === 'US' && state, countries.of(country)].filter(Boolean).join(', ');
  return { label, names: [label, country, COUNTRIES[country], STATES[country]?.[state]].join(' ') };
}
