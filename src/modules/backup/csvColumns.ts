/** The words of the CSV format, which are the same in every language. `columns` is in column order. */
export const csvText = {
  columns: {
    date: 'Date',
    time: 'Time',
    store: 'Store',
    item: 'Item',
    quantity: 'Quantity',
    unitPrice: 'Unit price',
    discount: 'Discount',
    netPrice: 'Net price',
    currency: 'Currency',
    code: 'Code',
    notes: 'Notes',
    tripLimit: 'Trip limit',
    tripStatus: 'Trip status',
  },
  tripStates: { active: 'In progress', completed: 'Finished' },
};
