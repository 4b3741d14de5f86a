import { createTagDraft } from '../../../src/modules/scannedItems/tagItems';
import { parseFrame } from '../../../src/scanning/readFrame';
import { createSyntax } from '../priceTags/tagLines';

test.each([
  [1, 3],
  [6, 6],
])(
  'a list entry of %d starts a tag with only "3 for €5.00" at %d',
  (quantity, expectedQuantity) => {
    const reading = parseFrame(
      [{ text: '3 for €5.00', height: 80 }],
      createSyntax('€'),
    );
    const draft = createTagDraft({
      reading,
      candidate: reading.candidates[0],
      product: null,
      trip: { taxRates: [] },
      listEntry: { name: 'Bread', quantity },
    });
    expect(draft).toMatchObject({ name: 'Bread', quantity: expectedQuantity });
  },
);
