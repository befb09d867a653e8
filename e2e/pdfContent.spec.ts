import { readFileSync } from 'node:fs';
import { createCombinedDocument } from '../src/documents/pdf/renderReceipt';
import { PAPERS } from '../src/domain/paper';
import { LAYOUTS } from '../src/domain/records';
import { splitTaxRate } from '../src/domain/taxRate';
import { isolateText, joinFields } from '../src/i18n/bidi';
import { createPng } from '../test/support/images';
import { readPdf } from '../test/support/pdf';
import { listVisualLines, readDots, readMarks } from '../test/support/pdfMarks';
import { BUSINESS, createSource, customer, line } from '../test/support/receipts';
import { receipt, renderPages } from '../test/support/receipts';
import { checkPages } from './pdfChecks';
import { ENGINES, expect, squeeze, test } from './pdfPrinters';
import { JOINER, PLUMBER, STALL, TUTOR } from './pdfSellers';

const TAX_CASES = JSON.parse(readFileSync('test/cases/tax.json', 'utf8'));

function scale(text, decimals) {
  const [whole, fraction = ''] = text.split('.');
  return Number(whole + fraction.padEnd(decimals, '0'));
}

function createTaxReceipt({ lines, discount, taxRate, included }) {
  const [taxRateBp, taxRateExtra] = splitTaxRate(scale(taxRate, 4));
  return receipt({
    lines: lines.map(({ qty, price, untaxed = false }) => ({
      ...line('Item', scale(price, 2), scale(qty, 3)),
      untaxed,
    })),
    discountType: discount.type,
    discountValue: scale(discount.value, 2),
    taxRateBp,
    taxRateExtra,
    taxIncluded: included,
  });
}

const RIGHT_TO_LEFT = {
  shown: receipt({
    number: '2027-0042',
    lines: [line('כבל USB 2m'), line('شاي 12 34 56')],
    customerSnapshot: customer('ليلى', { address: 'شارع زايد', phone: '055 987 6543' }),
    paymentReference: 'حوالة 77-88-99',
    notes: 'للتحويل:\n1234 5678 9012\nטלפון: 04 555 0123\nهاتف (02) 444 1100\nرقم ٠٥٠ ١٢٣ ٤٥٦٧',
  }),
  business: { name: 'النخيل', address: 'دبي', contact: '+971 50 123 4567', taxId: '100 234 567' },
  digits: [
    ...['2027-0042', '12 34 56', '055 987 6543', '77-88-99', '1234 5678 9012', '04 555 0123'],
    ...['(02) 444 1100', '٠٥٠ ١٢٣ ٤٥٦٧', '+971 50 123 4567', '100 234 567'],
  ],
};

for (const engine of ENGINES) {
  async function readSeller(print, { shown, style }) {
    const pages = renderPages(shown, style);
    const bytes = await print(engine, pages);
    const pdf = await readPdf(bytes);
    checkPages(pdf, pages, style.paper ?? 'a4');
    expect(pdf.pages).toHaveLength(1);
    return { text: pdf.text.replace(/\s+/g, ' '), bytes, fileName: pages.fileName };
  }

  test(`${engine}: the plumber's page`, async ({ print }) => {
    const { text } = await readSeller(print, PLUMBER);
    expect(text).toContain('Parts 1 963.50 963.50 Labour * 5 90.00 450.00');
    expect(text).toContain('PAID Payment method Check Reference No. 1042');
    expect(text).toContain('Subtotal 1,413.50 Sales tax (8.875%) on 963.50 85.51 Total $1,499.01');
    expect(text).toContain('* Not taxed');
  });

  test(`${engine}: the stall's page`, async ({ print }) => {
    const { text } = await readSeller(print, STALL);
    expect(text).toContain('VAT no. GB 123 4567 89 Receipt R-0001 6 Jan 2027');
    expect(text).toContain('Wildflower honey 12.00 Beeswax candle 3 × 5.00 15.00 Total £27.00');
    expect(text).toContain('of which VAT (20%) 4.50 Cash received 30.00 Change 3.00 PAID');
  });

  test(`${engine}: the tutor's page`, async ({ print }) => {
    const { text, fileName } = await readSeller(print, TUTOR);
    expect(fileName).toBe('Quittung-R-0001.pdf');
    expect(text).toBe(
      'Jana Krüger Lindenstraße 5 04109 Leipzig 0341 555 0182 Steuernummer: 231/123/45678 ' +
        'Quittung R-0001 6. März 2027 Kunde Familie Özdemir Beschreibung Menge Einzelpreis Betrag ' +
        'Nachhilfe Mathematik 1,5 32,00 48,00 BEZAHLT Zahlungsart Überweisung Gesamt 48,00 € ' +
        `Beträge in EUR Hinweise ${TUTOR.shown.notes} Vielen Dank für Ihr Vertrauen.`,
    );
  });

  test(`${engine}: the joiner's page`, async ({ print }) => {
    const { text } = await readSeller(print, JOINER);
    expect(text).toMatch(/Nov 20, 2026.*REFUNDED Refunded on Jan 6, 2027/);
    expect(text).toContain('HST (13%) 52.00 Total $452.00 Amounts in CAD');
  });

  for (const [at, row] of TAX_CASES.entries()) {
    test(`${engine}: ${row.what}`, async ({ print }) => {
      const { subtotal, discount, tax, total } = row.expected;
      const style = {
        layout: LAYOUTS[at % LAYOUTS.length],
        paper: PAPERS[(at + 1) % PAPERS.length],
      };
      const pages = renderPages(createTaxReceipt(row), style);
      const pdf = await readPdf(await print(engine, pages));
      checkPages(pdf, pages, style.paper);

      const text = squeeze(pdf.text).replaceAll(',', '');
      const findFigure = (label) => new RegExp(`${label}(\\d+\\.\\d\\d)`).exec(text)?.[1];
      const hasUntaxed = row.lines.some((it) => it.untaxed);
      const base = hasUntaxed ? `${row.included ? 'in' : 'on'}\\d+\\.\\d\\d` : '';
      expect({
        subtotal: findFigure('Subtotal'),
        discount: findFigure('Discount.*?−'),
        tax: findFigure(
          `${row.included ? 'ofwhich' : '(?<!ofwhich)'}Tax\\(${row.taxRate}%\\)${base}`,
        ),
        total: findFigure('Total\\$'),
        isMarked: text.includes('Item*') && text.includes('*Nottaxed'),
      }).toEqual({
        subtotal: subtotal === total ? undefined : subtotal,
        discount: discount === '0.00' ? undefined : discount,
        tax,
        total,
        isMarked: hasUntaxed,
      });
    });
  }

  test(`${engine}: text is printed as typed, and can be searched for`, async ({ print }) => {
    const typed = ['Pipe <15mm> & "tee"', '抹茶', '₹ 50', 'Office fitting, flat waffle'];
    const pages = renderPages(receipt({ number: '7/2026', lines: typed.map((it) => line(it)) }), {
      footer: '',
    });
    // Phones' fonts have ligatures, as Noto Sans does. Debian's stand-in for Helvetica has none.
    const html = pages.html.replace('Helvetica', "'Noto Sans'");
    const bytes = await print(engine, { ...pages, html });
    const pdf = await readPdf(bytes);
    for (const text of typed) expect(squeeze(pdf.text)).toContain(squeeze(text));
    // pdf.js spells a ligature out, as not every reader does, so the glyphs are counted.
    const [{ glyphs }] = await readMarks(bytes);
    expect(glyphs.filter(({ text }) => text === 'f')).toHaveLength(6);
    if (engine === 'Chromium') expect(pdf.title).toBe('Receipt 7/2026');
  });

  test(`${engine}: isolated text keeps its order in a text view such as the screens have`, async ({
    print,
  }) => {
    const { shown, business } = RIGHT_TO_LEFT;
    const views = [
      joinFields(['שרה', business.contact, 'R-0001', '050 123 4567 נייד']),
      isolateText(`${business.address}\n${shown.notes}`),
    ].map((text) => `<div dir="auto" style="white-space:pre-wrap">${text}</div>`);
    const html = `<!doctype html><meta charset="utf-8">${views.join('')}`;
    const [page] = await readMarks(await print(engine, { html, width: 595, height: 842 }));
    const seen = listVisualLines(page);
    expect(seen[0]).toBe('הרש·+971501234567·R-0001·דיינ0501234567');
    for (const digits of ['123456789012', '045550123', '(02)4441100', '٠٥٠١٢٣٤٥٦٧']) {
      expect(seen.join('\n')).toContain(digits);
    }
  });

  for (const layout of LAYOUTS) {
    test(`${engine}: digits keep their order beside right-to-left text, ${layout}`, async ({
      print,
    }) => {
      const { shown, business, digits } = RIGHT_TO_LEFT;
      for (const [language, paper] of [
        ['en', 'a4'],
        ['ar', 'a4'],
        [layout === 'compact' ? 'en' : 'ar', 'roll'],
      ]) {
        const pages = renderPages(shown, { layout, paper, business, print: { language } });
        const [page] = await readMarks(await print(engine, pages));
        const seen = listVisualLines(page).join('\n');
        for (const typed of digits) expect(seen).toContain(squeeze(typed));
        // Seen from the left, a Hebrew line ends with its first letter.
        expect(seen).toContain('USB2mלבכ');
        expect(seen).toContain('045550123:ןופלט');
        if (layout !== 'compact' || paper !== 'a4') continue;
        // Fields that share a line follow the page's direction.
        expect(seen).toMatch(language === 'ar' ? /567\D+\+971\d+·\D/ : /·\+971\d+·TaxID:100/);
      }
    });

    test(`${engine}: a wide logo is whole and wide, ${layout}`, async ({ print }) => {
      const pages = renderPages(JOINER.shown, { ...JOINER.style, layout });
      const [{ images }] = await readMarks(await print(engine, pages));
      expect(images).toHaveLength(1);
      expect(images[0].width / images[0].height).toBeCloseTo(5, 0);
      expect(images[0].width).toBeGreaterThan(110);
    });

    for (const [paper, across] of Object.entries({ roll58: 384, roll: 576 })) {
      test(`${engine}: ${layout} is black lines within ${across} dots`, async ({ print }) => {
        const style = { ...STALL.style, layout, paper, accentColor: '#F36C00' };
        const bytes = await print(engine, renderPages(STALL.shown, style));
        const [{ glyphs, shapes }] = await readMarks(bytes);
        const colors = new Set([...glyphs, ...shapes].map(({ color }) => color));
        expect([...colors].filter((color) => color !== '#ffffff')).toEqual(['#000000']);

        const dots = await readDots(bytes);
        const inked = dots.filter((row) => row.includes(true));
        const first = Math.min(...inked.map((row) => row.indexOf(true)));
        const last = Math.max(...inked.map((row) => row.lastIndexOf(true)));
        expect(last - first).toBeGreaterThan(across * 0.98);
        expect(last - first).toBeLessThanOrEqual(across);
        // A fill would be a run of rows that are mostly black. A rule is under a millimetre thick.
        const isDark = dots.map((row) => Number(row.filter(Boolean).length > across * 0.6));
        expect(isDark.join('')).not.toMatch(/1{8}/);
      });
    }
  }

  test(`${engine}: an Arabic page is mirrored, also among other receipts`, async ({ print }) => {
    const [wide, square] = [createPng(500, 100), createPng(64, 64)];
    const sources = [
      ['en', wide],
      ['ar', wide],
      ['de', null],
      ['ja', square],
    ].map(([language, logo]) =>
      createSource(receipt({ lines: [line('Tea', 1234)] }), {
        business: BUSINESS,
        logo,
        print: { language },
      }),
    );
    const combined = createCombinedDocument('a4');
    sources.toReversed().forEach(combined.prepend);
    const pages = combined.render('Receipts.pdf');
    const bytes = await print(engine, pages);
    const pdf = await readPdf(bytes);
    checkPages(pdf, pages, 'a4');

    const findSide = ({ pieces }, word) =>
      pieces.find(({ text }) => text.includes(word)).left < 297 ? 'left' : 'right';
    expect(pdf.pages.map((page) => [findSide(page, 'Tea'), findSide(page, '12.34')])).toEqual([
      ['left', 'right'],
      ['right', 'left'],
      ['left', 'right'],
      ['left', 'right'],
    ]);
    const ratios = (await readMarks(bytes)).map(({ images }) =>
      images.map(({ width, height }) => Math.round(width / height)),
    );
    expect(ratios).toEqual([[5], [5], [], [1]]);
  });
}
