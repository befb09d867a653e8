import { describe, expect, test } from 'vitest';
import { BLUE_PNG, createPng, RED_PNG } from '../../../test/support/images';
import { BUSINESS, createSource, customer, line } from '../../../test/support/receipts';
import { receipt, renderPages, SALE } from '../../../test/support/receipts';
import { PAPERS } from '../../domain/paper';
import { LAYOUTS } from '../../domain/records';
import { STATUSES } from '../../domain/status';
import { createCombinedDocument } from './renderReceipt';

const extractWords = ({ html }) =>
  [...html.matchAll(/<p [^>]*>([^<]*)<\/p>/g)].map((found) => found[1].replaceAll('\u00a0', ' '));
const readPage = (change, style) => extractWords(renderPages(receipt(change), style)).join('|');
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
      const pages = renderPages(
        receipt({
          ...SALE,
          customerSnapshot,
          notes: 'A note',
          paymentReference: 'Till 2',
          cashReceived: 3000,
        }),
        { ...style, logo: RED_PNG },
      );
      const words = extractWords(pages).join('\n');
      const wanted = `Harbour Plumbing|12 Quay Street|Tax ID: 01-2345678|hello@harbour.example|R-0001|Jan 6, 2027|Cash|Till 2|Lena|l@x.example|555|Lane|Copper pipe|10.00|20.00|25.50|Discount (10%)|−2.55|Tax (8.25%)|1.89|$24.84|30.00|5.16|Amounts in USD|A note|Thank you`;
      for (const part of wanted.split('|')) expect(words).toContain(part);
      expect(pages.html).toContain(`src="data:image/png;base64,${RED_PNG}"`);
    });

    test('an empty part leaves no label', () => {
      const words = readPage(
        { lines: [{ ...line('Tea'), untaxed: true }], paymentMethod: '' },
        { ...style, business: NO_BUSINESS, footer: '' },
      );
      expect(words).not.toMatch(
        /Customer|From|Notes|Subtotal|Discount|tax|Payment|Reference|Change|Page|\*|\|\|/i,
      );
    });

    test.each(STATUSES)('%s is printed on every page', (status) => {
      const { html } = renderPages(receipt({ status, lines: Array(70).fill(line('Tea')) }), style);
      for (const page of html.split('<section ').slice(1)) {
        expect(extractWords({ html: page })).toContain(status.toUpperCase());
      }
    });

    test('users’ text stays text', () => {
      const text = '"><script>x()</script><img style="a" src=//x.example>';
      const { html } = renderPages(
        receipt({
          number: text,
          paymentMethod: text,
          paymentReference: text,
          notes: text,
          taxRateBp: 100,
          lines: [line(text)],
          customerSnapshot: customer(text, { email: text, phone: text, address: text }),
        }),
        {
          ...style,
          footer: text,
          business: { name: text, address: text, taxId: text, contact: text },
          print: { receiptTitle: text, taxName: text, taxIdLabel: text },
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
  const renderRoll = (count) =>
    renderPages(receipt({ lines: Array(count).fill(line('Tea', 100, 2000)) }), { paper: 'roll' });
  expect(renderRoll(1).height).toBeLessThan(320);
  expect(renderRoll(300).html.match(/<section /g)).toHaveLength(1);
  const long = receipt({ lines: Array(500).fill(line('Tea\nand milk', 100, 2000)) });
  const pages = renderPages(long, { paper: 'roll' });
  expect(extractWords(pages)).toContain('Page 2 of 2');
  expect(pages.height).toBeLessThan(10_500);
});

test('on a roll, one of a thing takes one line', () => {
  const words = readPage(SALE, { paper: 'roll58' });
  expect(words).toContain('|Copper pipe|2 × 10.00|20.00|Sealant|5.50|Subtotal|');
});

test.each([
  ['refunded', 'Refunded on'],
  ['voided', 'Voided on'],
])('a %s receipt gives the local day on which that was recorded', (status, label) => {
  const updatedAt = new Date(2027, 1, 3, 23, 45).toISOString();
  expect(readPage({ ...SALE, status, updatedAt })).toContain(`${label}|Feb 3, 2027`);
});

test('the subtotal stays where a discount and the tax cancel out', () => {
  const sale = { lines: [line('Tea', 10_000)], discountType: 'percent', discountValue: 2000 };
  expect(readPage({ ...sale, taxRateBp: 2500 })).toMatch(/Subtotal\|100\.00.*Total\|\$100\.00/);
});

test('the tax names the amount that it is on, after the discount', () => {
  const lines = [line('Parts', 10_000), { ...line('Labour', 5000), untaxed: true }];
  const sale = { lines, discountType: 'fixed', discountValue: 1000, taxRateBp: 1000 };
  expect(readPage(sale)).toContain('Tax (10%) on 93.33|9.33|Total');
  expect(readPage({ ...sale, taxIncluded: true })).toContain(
    'Total|$140.00|of which Tax (10%) in 93.33|8.48',
  );
});

test('another currency has its code at the total, and nowhere else', () => {
  expect(readPage({ ...SALE, currency: 'CAD' }).match(/CAD[^|]*|\$/g)).toEqual(['CAD 24.84']);
});

test('the seller’s own words title the page and name the file', () => {
  const print = {
    receiptTitle: 'Tax invoice',
    taxIdLabel: 'ABN',
    taxName: '$& {{rate}} $t(total)',
  };
  const pages = renderPages(receipt({ ...SALE, number: '7/2026' }), { print });
  expect(pages).toMatchObject({ title: 'Tax invoice 7/2026', fileName: 'Tax-invoice-7-2026.pdf' });
  const words = extractWords(pages).join('|');
  expect(words).toContain('ABN: 01-2345678');
  expect(words).toContain('$&amp; {{rate}} $t(total) (8.25%)');
});

test('the longest title and number still make a name that a phone can store', () => {
  const shown = receipt({ number: '𠮷'.repeat(40) });
  const { fileName } = renderPages(shown, { print: { receiptTitle: '領'.repeat(200) } });
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test('Compact moves the tax ID to a new line whole, where it does not fit after the address', () => {
  const readDetails = (address) =>
    readPage({}, { layout: 'compact', business: { ...BUSINESS, address, contact: '' } });
  expect(readDetails('12 Quay Street')).toContain('Street  ·  Tax ID: 01-2345678|');
  expect(readDetails('Unit 4, Harbourside Industrial Estate\n12 Quay Street, Portland')).toContain(
    'Portland\nTax ID: 01-2345678|',
  );
});

test('in Modern, From has the name under it', () => {
  expect(readPage(SALE, { layout: 'modern' })).toContain('From|Harbour Plumbing|12 Quay');
});

test('a document of many receipts holds each logo once', () => {
  const logos = [RED_PNG, BLUE_PNG, RED_PNG, null, createPng(500, 100), RED_PNG];
  const sources = logos.map((logo) => createSource(receipt(SALE), { logo }));
  const document = createCombinedDocument('letter');
  sources.forEach(document.prepend);
  const { html } = document.render('Receipts.pdf');
  expect([html.match(/<img /g).length, html.match(/base64,/g).length]).toEqual([5, 3]);
});
