import { parsePayload, parseProduct } from './parsePayload';

describe('payloads that describe no product', () => {
  test.each([
    'BEGIN:VCARD\nVERSION:3.0\nNAME:Shop\nNOTE:$6.15\nEND:VCARD',
    'BEGIN:VEVENT\nSUMMARY:Tasting $6.15\nEND:VEVENT',
    'MECARD:N:Shop;NOTE:$6.15;;',
    'geo:6.15,7.20?name=Shop',
    'tel:6.15',
    'SMSTO:5550100:Send $6.15',
    'mailto:shop@example.com?subject=Jam&price=6.15',
    'upi://pay?pa=till@example&am=6.15',
    'bitcoin:example?amount=6.15&label=$6.15',
    'BCD\n002\n1\nSCT\n\nShop\nDE00000000000000000000\nEUR6.15',
    '000201010212530384054046.155909Shop $1.5',
  ])('%j has no price or name', value => {
    expect(parseProduct(value)).toMatchObject({
      gtin: null,
      explicitName: null,
      priceMinor: null,
    });
  });

  test.each([
    'WIFI:S:Shop;T:WPA;P:example;;',
    ']Q1 wifi:t:WEP;s:Shop;p:example;;',
    'otpauth://totp/Shop?secret=EXAMPLE',
    'otpauth-migration://offline?data=example',
    'LPA:1$smdp.example$EXAMPLE',
    'https://user:example@shop.example/',
    'https://shop.example/?access_token=example',
    '{"ssid":"Shop","password":"example"}',
    '{"wifiPassword":"example"}',
    'Network: Shop\nPassword: example',
    '[Interface]\nPrivateKey = example',
  ])('%j holds a secret', value => {
    expect(parsePayload(value)).toEqual({
      status: 'rejected',
      reason: 'notProduct',
    });
  });

  test.each([
    'WiFi: smart plug $9',
    "Baker's Secret: tray $9",
    'Password book $9',
  ])('%j is a product', value => {
    expect(parseProduct(value).priceMinor).toBe(900);
  });
});

describe('limits', () => {
  test.each(['', ' \n', '\u001d', ']C1', '\0\u200b\ufeff'])(
    '%j is empty',
    value => {
      expect(parsePayload(value)).toEqual({
        status: 'rejected',
        reason: 'empty',
      });
    },
  );

  test.each(['a', '🍎'])('a payload has at most 8,000 of %s', character => {
    expect(parseProduct(character.repeat(8000)).fallbackName.value).toBe(
      character.repeat(120),
    );
    expect(parsePayload(character.repeat(8001))).toEqual({
      status: 'rejected',
      reason: 'tooLong',
    });
  });

  test('an explicit name is cut to 120 characters', () => {
    expect(parseProduct(`name=${'é'.repeat(121)}`).explicitName).toBe(
      'é'.repeat(120),
    );
  });
});
