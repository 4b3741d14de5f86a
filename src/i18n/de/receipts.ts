export const receipt = {
  "check": "Kassenbon prüfen",
  "title": "Bon prüfen",
  "receipt": "Kassenbon",
  "promptTitle": "Stimmen die Preise auf dem Bon?",
  "promptBody": "TagTally vergleicht jede Zeile deines Kassenbons mit diesem Einkauf und zeigt dir, was abweicht.",
  "privacy": "Das Foto wird auf diesem Handy gelesen und dann gelöscht.",
  "photograph": "Bon fotografieren",
  "choosePhoto": "Foto wählen",
  "typeTotal": "Summe eingeben",
  "frameTitle": "Halte den Bon in den Rahmen",
  "frameHint": "Ist er lang? Beginne oben und nimm ihn in Teilen auf.",
  "section": "Bon, Teil {{number}}",
  "linesSoFar_one": "Bisher {{count}} Zeile",
  "linesSoFar_other": "Bisher {{count}} Zeilen",
  "nextSectionHint": "Gehe weiter Richtung Summe und lass die letzten Zeilen im Bild.",
  "reading": "Bon wird gelesen\u00a0…",
  "failureTitles": {
    "notReceipt": "Kein Bon auf dem Foto erkannt",
    "nothingNew": "Keine neuen Zeilen auf dem Foto",
    "unreadable": "Das Foto ließ sich nicht lesen",
    "diskFull": "Der Speicher ist voll",
    "galleryDenied": "Kein Zugriff auf deine Fotos"
  },
  "failureHints": {
    "notReceipt": "Lege ihn flach ins Licht und versuche es erneut, oder gib die Summe ein.",
    "nothingNew": "Gehe auf dem Bon weiter nach unten und versuche es erneut.",
    "unreadable": "Versuche ein anderes Foto oder gib die Summe ein.",
    "diskFull": "Schaffe Platz und versuche es erneut, oder gib die Summe ein.",
    "galleryDenied": "Fotografiere den Bon oder gib die Summe ein."
  },
  "receiptTotal": "Summe auf dem Bon",
  "compare": "Vergleichen",
  "editTotal": "Summe des Bons korrigieren",
  "difference": "Differenz",
  "outcomes": {
    "more": "{{amount}} mehr",
    "less": "{{amount}} weniger",
    "none": "Keine",
    "unknown": "Unbekannt"
  },
  "noticeTitles": {
    "totalOnly": "Nur die Summen werden verglichen",
    "noTotal": "Keine Summe gefunden",
    "unbalanced": "Die Zeilen ergeben nicht die Summe"
  },
  "noticeBodies": {
    "totalOnly": "Mit einem Foto des ganzen Bons wird auch jede Zeile geprüft.",
    "noTotal": "Die gelesenen Zeilen ergeben {{sum}}. Ergänze das Ende des Bons oder gib seine Summe ein.",
    "unbalanced": "Sie ergeben {{sum}}. Etwas wurde falsch gelesen, daher gilt keine Zeile als zu teuer. Tippe zum Korrigieren auf eine Zeile oder fotografiere neu."
  },
  "photoActions": {
    "addPhoto": "Foto hinzufügen",
    "retake": "Neu aufnehmen",
    "addSection": "Nächster Teil"
  },
  "groups": {
    "chargedMore": "Mehr berechnet",
    "chargedLess": "Weniger berechnet",
    "onlyOnReceipt": "Nur auf dem Bon",
    "notOnReceipt": "Nicht auf dem Bon",
    "unconfirmed": "Bitte auf dem Papier prüfen"
  },
  "everythingMatches": "Alle Zeilen stimmen",
  "linesMatch_one": "{{count}} weitere Zeile stimmt",
  "linesMatch_other": "{{count}} weitere Zeilen stimmen",
  "linesAndTaxMatch_one": "{{count}} weitere Zeile und die Steuer stimmen",
  "linesAndTaxMatch_other": "{{count}} weitere Zeilen und die Steuer stimmen",
  "taxMatches": "Die Steuer stimmt",
  "charges": {
    "item": "Artikel",
    "deposit": "Pfand",
    "tax": "Steuer",
    "fee": "Gebühr",
    "coupon": "Prozent-Coupon",
    "voucher": "Coupon oder Gutschein"
  },
  "unnamedLine": "Zeile ohne Namen",
  "tag": "Schild",
  "expected": "Erwartet",
  "bothAmounts": "{{expectedLabel}} {{expected}} · Bon {{charged}}",
  "notInTrip": "Nicht in deinem Einkauf",
  "noLine": "Keine Zeile dazu gefunden",
  "showTag": "Schild zeigen",
  "tagPictureHint": "Von diesem Bild wurde der Preis gelesen. Es bleibt 14 Tage gespeichert.",
  "addToTrip": "Zum Einkauf hinzufügen",
  "added": "Zum Einkauf hinzugefügt",
  "corrections": "Falsch gelesen?",
  "changeAmount": "{{amount}} ändern",
  "pairWithItem": "Anderem Artikel zuordnen",
  "pairWithLine": "Einer Zeile zuordnen",
  "typeUnreadLine": "Vom Bon abtippen",
  "lineAmount": "Betrag auf dem Bon",
  "signLabel": "Art der Zeile",
  "signs": {
    "charge": "Berechnet",
    "deduction": "Abgezogen"
  },
  "calculatedTotal": "Deine Summe war {{amount}}",
  "removePaid": "Bonsumme entfernen",
  "paidRemoved": "Bonsumme entfernt"
};
