/** 15.46 of items, less 1.55, plus 0.40 of tax, 1.50 and 0.10, less 1.00: 14.91. */
export async function completeCheckoutTrip(device) {
  const trip = await device.completeTrip(
    { storeName: 'Müller', taxRates: ['8.25'], time: '2027-02-28T23:30Z' },
    [
      {
        name: '1/2',
        codeValue: '036000291452',
        unitPriceMinor: 189,
        quantity: 4,
        offer: { type: 'multiBuy', count: 3, totalMinor: 500 },
        packageSize: { amount: 500, unit: 'g' },
        taxRateIndex: null,
      },
      {
        name: '=1+1',
        unitPriceMinor: 129,
        quantity: 2.5,
        saleUnit: '100g',
        offer: {
          type: 'quantityTier',
          tiers: [{ minQuantity: 7.5, unitPriceMinor: 99 }],
        },
        taxRateIndex: null,
      },
      {
        unitPriceMinor: 89,
        quantity: 6,
        depositMinor: 25,
        offer: { type: 'buyGet', buyCount: 6, getCount: 1, percent: '12.5' },
        taxRateIndex: 0,
      },
    ],
  );
  await device.storage.trips.updateTrip(trip.id, {
    paidMinor: 1500,
    adjustments: [
      { type: 'percentCoupon', percent: '10' },
      { type: 'fee', amountMinor: 10 },
      { type: 'voucher', amountMinor: 100 },
    ],
  });
  return trip;
}
