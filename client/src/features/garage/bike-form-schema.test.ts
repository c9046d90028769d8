import { expect, test } from 'vitest';
import { bikeFormSchema } from './bike-form-schema';

const VALID_VALUES = { make: 'BMW', model: 'R nineT', year: '2019', engineCc: '', nickname: '' };
const YEAR_RANGE_MESSAGE = `Year must be between 1900 and ${new Date().getFullYear() + 1}.`;

function getErrorMessages(values) {
  return bikeFormSchema.safeParse({ ...VALID_VALUES, ...values }).error?.issues.map(({ message }) => message);
}

test('blank optional fields parse to null', () => {
  expect(bikeFormSchema.parse(VALID_VALUES)).toMatchObject({ engineCc: null, nickname: null });
});

test.each([' 2019 ', '2019\n', '２０１９'])('year %j parses to 2019', (year) => {
  expect(bikeFormSchema.parse({ ...VALID_VALUES, year }).year).toBe(2019);
});

test.each(['1200', '1,200 cc', '1.200', '1 200', '1\u202f200', "1'200", '1200CC', '1200 ccm', '1200 cm³'])(
  'engine size %j parses to 1200',
  (engineCc) => {
    expect(bikeFormSchema.parse({ ...VALID_VALUES, engineCc }).engineCc).toBe(1200);
  },
);

test.each(['', '19', '1899', '9999'])('year %j is refused with the valid range', (year) => {
  expect(getErrorMessages({ year })).toEqual([YEAR_RANGE_MESSAGE]);
});

test.each(['2019.5', '2019/20', '2e3', '0x7E3', '2019 cc'])(
  'year %j is refused as not an integer',
  (year) => {
    expect(getErrorMessages({ year })).toEqual(['Year must be a whole number, such as 2019.']);
  },
);

test.each(['124.9', '1,2', '0.650', '-650', '114 ci'])(
  'engine size %j is refused as not an integer',
  (engineCc) => {
    expect(getErrorMessages({ engineCc })).toEqual(['Engine size must be a whole number, such as 650.']);
  },
);

test.each(['0', '49', '3,001'])('engine size %j is refused with the valid range', (engineCc) => {
  expect(getErrorMessages({ engineCc })).toEqual(['Engine size must be between 50 and 3000 cc.']);
});
