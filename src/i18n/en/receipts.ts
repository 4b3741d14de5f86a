export const receipt = {
  "check": "Check the receipt",
  "title": "Receipt check",
  "receipt": "Receipt",
  "promptTitle": "Were you charged the right prices?",
  "promptBody": "TagTally compares every line of your receipt with this trip and shows you what differs.",
  "privacy": "The photo is read on this phone and then deleted.",
  "photograph": "Photograph it",
  "choosePhoto": "Choose a photo",
  "typeTotal": "Type the total",
  "frameTitle": "Fit the receipt in the frame",
  "frameHint": "A long one? Start at the top and take it in parts.",
  "section": "Receipt, part {{number}}",
  "linesSoFar_one": "{{count}} line so far",
  "linesSoFar_other": "{{count}} lines so far",
  "nextSectionHint": "Move down towards the total, and keep the last few lines in view.",
  "reading": "Reading the receipt…",
  "failureTitles": {
    "notReceipt": "No receipt found in that photo",
    "nothingNew": "No new lines in that photo",
    "unreadable": "That photo could not be read",
    "diskFull": "Your phone’s storage is full",
    "galleryDenied": "Photo library access is off"
  },
  "failureHints": {
    "notReceipt": "Lay it flat in good light and try again, or type the total.",
    "nothingNew": "Move further down the receipt and try again.",
    "unreadable": "Try another photo, or type the total.",
    "diskFull": "Free some space and try again, or type the total.",
    "galleryDenied": "Photograph the receipt instead, or type the total."
  },
  "receiptTotal": "Total on the receipt",
  "compare": "Compare",
  "editTotal": "Correct the receipt’s total",
  "difference": "Difference",
  "outcomes": {
    "more": "{{amount}} more",
    "less": "{{amount}} less",
    "none": "None",
    "unknown": "Not known"
  },
  "noticeTitles": {
    "totalOnly": "Only the totals are compared",
    "noTotal": "No total was found",
    "unbalanced": "The lines do not add up to the total"
  },
  "noticeBodies": {
    "totalOnly": "With a photo of the whole receipt, each line is checked too.",
    "noTotal": "The lines that were read come to {{sum}}. Add the end of the receipt, or type its total.",
    "unbalanced": "They come to {{sum}}, so something was misread and no line is marked as overcharged. Tap a line to correct it, or retake the photo."
  },
  "photoActions": {
    "addPhoto": "Add a photo",
    "retake": "Retake",
    "addSection": "Add the next part"
  },
  "groups": {
    "chargedMore": "Charged more",
    "chargedLess": "Charged less",
    "onlyOnReceipt": "Only on the receipt",
    "notOnReceipt": "Not on the receipt",
    "unconfirmed": "Check these on the paper"
  },
  "everythingMatches": "Every line matches",
  "linesMatch_one": "{{count}} other line matches",
  "linesMatch_other": "{{count}} other lines match",
  "linesAndTaxMatch_one": "{{count}} other line and the tax match",
  "linesAndTaxMatch_other": "{{count}} other lines and the tax match",
  "taxMatches": "The tax matches",
  "charges": {
    "item": "Item",
    "deposit": "Deposit",
    "tax": "Sales tax",
    "fee": "Fee",
    "coupon": "Percent coupon",
    "voucher": "Coupon or voucher"
  },
  "unnamedLine": "Line without a name",
  "tag": "Tag",
  "expected": "Expected",
  "bothAmounts": "{{expectedLabel}} {{expected}} · receipt {{charged}}",
  "notInTrip": "Not in your trip",
  "noLine": "No line found for it",
  "showTag": "Show tag",
  "tagPictureHint": "The price was read from this picture. It is kept for 14 days.",
  "addToTrip": "Add to the trip",
  "added": "Added to the trip",
  "corrections": "Read wrongly?",
  "changeAmount": "Change {{amount}}",
  "pairWithItem": "Pair with another item",
  "pairWithLine": "Pair with a line",
  "typeUnreadLine": "Type it from the receipt",
  "lineAmount": "Amount on the receipt",
  "signLabel": "Kind of line",
  "signs": {
    "charge": "Charged",
    "deduction": "Taken off"
  },
  "calculatedTotal": "Your total was {{amount}}",
  "removePaid": "Remove paid total",
  "paidRemoved": "Paid total removed"
} as const;
