import { Buffer } from 'node:buffer';
import Papa from 'papaparse';
import { openTestDevice, TRANSFER_OPTIONS } from '../support/testDevice';
import { completeCheckoutTrip } from './checkoutTrip';

const HEADER =
  '\ufeffDate,Time,Store,Item,Quantity,Unit price,Discount,Net price,Currency,Code,Notes,Trip limit,Trip status' +
  ',Sale unit,Offer,Deposit,Saved,Tax rate,Pack size,Pack unit,Trip ID,Trip coupon,Trip tax,Trip fees,Trip vouchers,Trip total,Trip paid,Trip spent';

let device;
beforeEach(async () => {
  setTimeZone('Asia/Tokyo');
  device = await openTestDevice();
});

async function exportCsv() {
  const { path } =
    await device.storage.backups.createCsvExport(TRANSFER_OPTIONS);
  expect(path).toMatch(/\/TagTally-items-\d{4}-\d\d-\d\d\.csv$/);
  return Buffer.from(device.fileSystem.files.get(path)).toString();
}

test('an empty history exports the header', async () => {
  await device.startTrip();
  expect(await exportCsv()).toBe(`${HEADER}\r\n`);
});

test.each([
  [
    '.',
    HEADER,
    '"2027-03-01","08:30","Müller","Feijão, ""preto""","0.5","1500.00","75.00","675.00","$",,,"20.00","Finished"',
    '"2027-03-01","08:30","Müller","Item 2","1",,,,"$","96385074",,"20.00","Finished"',
    '"2027-03-01","08:30",,"Item 1","1","1.00","0.00","1.00","$",,"a\nb","20.00","In progress"',
  ],
  [
    ',',
    HEADER.replace(/,/g, ';'),
    '"2027-03-01";"08:30";"Müller";"Feijão, ""preto""";"0,5";"1500,00";"75,00";"675,00";"$";;;"20,00";"Finished"',
    '"2027-03-01";"08:30";"Müller";"Item 2";"1";;;;"$";"96385074";;"20,00";"Finished"',
    '"2027-03-01";"08:30";;"Item 1";"1";"1,00";"0,00";"1,00";"$";;"a\nb";"20,00";"In progress"',
  ],
])(
  'decimalDelimiter "%s" gives one quoted row per item with local dates',
  async (decimalDelimiter, ...lines) => {
    await device.storage.settings.updateSettings({ decimalDelimiter });
    await device.completeTrip(
      { storeName: 'Müller', time: '2027-02-28T23:30Z' },
      [
        {
          name: 'Feijão, "preto"',
          unitPriceMinor: 150000,
          quantity: 0.5,
          discountType: 'percent',
          discountValue: '10',
        },
        { unitPriceMinor: 0, needsPrice: true, codeValue: '96385074' },
      ],
    );
    const { id } = await device.startTrip({ storeName: null });
    await device.addItem(id, { notes: 'a\nb' });
    const leadingColumns = (await exportCsv()).replace(/[,;]"each".*/g, '');
    expect(leadingColumns.split('\r\n')).toEqual([...lines, '']);
  },
);

test.each(['=1+1', '+1', '-1', '@A1', '=1\n2', '＝1'])(
  '%j stays text in every column',
  async text => {
    await device.storage.settings.updateSettings({ currencySymbol: text });
    await device.completeTrip({ storeName: text }, [
      { name: text, notes: text, codeValue: `\t${text}` },
    ]);
    const [row] = Papa.parse(await exportCsv(), { header: true }).data;
    expect([row.Store, row.Item, row.Notes, row.Currency]).toEqual(
      Array(4).fill(`'${text}`),
    );
    expect(row.Code).toBe(`'\t${text}`);
  },
);

test('the appended columns hold offers, units, tax and the paid total', async () => {
  await device.storage.settings.updateSettings({ decimalDelimiter: ',' });
  const { id } = await completeCheckoutTrip(device);
  const [, ...rows] = Papa.parse(await exportCsv(), {
    skipEmptyLines: true,
  }).data;
  const tripFields = [
    id,
    '1,55',
    '0,40',
    '0,10',
    '1,00',
    '14,91',
    '15,00',
    '15,00',
  ];
  expect(rows.map(row => row.slice(13))).toEqual([
    ['each', '3 for 5,00', '', '0,67', '', '500', 'g', ...tripFields],
    ['100g', '0,99 from 7,5', '', '', '', '', '', ...tripFields],
    [
      'each',
      'Buy 6 get 1 at 12,5% off',
      '1,50',
      '',
      '8,25',
      '',
      '',
      ...tripFields,
    ],
  ]);
});
