import { describe, expect, test } from 'vitest';
import { RED_PNG } from '../../../test/support/images';
import { customer, line, receipt, renderPages, SALE } from '../../../test/support/receipts';
import { PAPERS } from '../../domain/paper';
import { LAYOUTS } from '../../domain/records';

const extractWords = ({ html }) =>
  [...html.matchAll(/<p [^>]*>([^<]*)<\/p>/g)].map((found) => found[1]);
const NO_BUSINESS = { name: '', address: '', taxId: '', contact: '' };

describe.each(LAYOUTS.flatMap((layout) => PAPERS.map((paper) => ({ layout, paper }))))(
  '$layout on $paper',
  (style) => {
    test('everything is on the page', () => {
      const customerSnapshot = {
        name: 'Lena',
        email: 'l@x.example',
        phone: '555',
        address: 'Lane',
      };
      const pages = renderPages(receipt({ ...SALE, customerSnapshot, notes: 'A note' }), {
        ...style,
        logo: RED_PNG,
      });
      const words = extractWords(pages).join('\n');
      const wanted = `Harbour Plumbing|12 Quay Street|Tax ID: 01-2345678|hello@harbour.example|R-0001|Jan 6, 2027|Cash|Lena|l@x.example|555|Lane|Copper pipe|10.00|20.00|25.50|Discount (10%)|−2.55|Tax (8.25%)|1.89|USD 24.84|A note|Thank you`;
      for (const part of wanted.split('|')) expect(words).toContain(part);
      expect(pages.html).toContain(`src="data:image/png;base64,${RED_PNG}"`);
    });

    test('an empty part leaves no label', () => {
      const bare = receipt({ lines: [line('Tea')], paymentMethod: '' });
      const words = extractWords(
        renderPages(bare, { ...style, business: NO_BUSINESS, footer: '' }),
      );
      expect(words.join('|')).not.toMatch(/Customer|From|Notes|Discount|Tax|Payment|\|\|/);
    });

    test.each(['draft', 'paid', 'refunded', 'voided'])('%s is stamped on every page', (status) => {
      const pages = renderPages(receipt({ status, lines: Array(70).fill(line('Tea')) }), style);
      const stamps = extractWords(pages).filter((word) => word === status.toUpperCase());
      expect(stamps).toHaveLength(pages.html.match(/<section>/g).length);
    });

    test('users’ text stays text', () => {
      const text = '"><script>x()</script><img style="a" src=//x.example>';
      const { html } = renderPages(
        receipt({
          number: text,
          paymentMethod: text,
          notes: text,
          lines: [line(text)],
          customerSnapshot: customer(text, { email: text, phone: text, address: text }),
        }),
        {
          ...style,
          footer: text,
          business: { name: text, address: text, taxId: text, contact: text },
        },
      );
      expect(html).not.toMatch(/<script|<img/);
      expect(html).toContain("default-src 'none'");
    });
  },
);

test('an accent that is not a colour is never put in the page', () => {
  expect(() => renderPages(receipt(), { accentColor: 'red;}body{display:none' })).toThrow();
});

test('a roll is as long as its content, and past 14,400 points it is equal pages', () => {
  const roll = (count) =>
    renderPages(receipt({ lines: Array(count).fill(line('Tea')) }), { paper: 'roll' });
  expect(roll(1).height).toBeLessThan(400);
  expect(extractWords(roll(300))).toContain('Page 1 of 1');
  expect(extractWords(roll(500))).toContain('Page 2 of 2');
  expect(roll(500).height).toBeLessThan(9000);
});
