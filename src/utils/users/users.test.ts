import { getCertificateStatus } from './users';

test.each([
  [null, null, 'missing'],
  ['C-1', null, 'valid'],
  ['C-1', '2027-08-15', 'valid'],
  ['C-1', '2027-08-14', 'expiring'],
  ['C-1', '2027-06-15', 'expiring'],
  ['C-1', '2027-06-14', 'expired'],
])(
  'on 2027-06-15, certificate %s with expiry %s is %s',
  (sprayCertNo, sprayCertExpiry, expected) => {
    expect(getCertificateStatus({ sprayCertNo, sprayCertExpiry }, '2027-06-15')).toBe(expected);
  },
);
