export const receipt = {
  "check": "Vérifier le ticket",
  "title": "Vérifier le ticket",
  "receipt": "Ticket",
  "promptTitle": "Avez-vous payé le bon prix\u00a0?",
  "promptBody": "TagTally compare chaque ligne du ticket à ces courses et vous montre les écarts.",
  "privacy": "La photo est lue sur ce téléphone, puis supprimée.",
  "photograph": "Prendre une photo",
  "choosePhoto": "Choisir une photo",
  "typeTotal": "Saisir le total",
  "frameTitle": "Placez le ticket dans le cadre",
  "frameHint": "S’il est long, photographiez-le en plusieurs fois, en partant du haut.",
  "section": "Ticket, partie {{number}}",
  "linesSoFar_one": "{{count}} ligne lue",
  "linesSoFar_other": "{{count}} lignes lues",
  "nextSectionHint": "Descendez vers le total en gardant les dernières lignes dans le cadre.",
  "reading": "Lecture du ticket…",
  "failureTitles": {
    "notReceipt": "Aucun ticket sur cette photo",
    "nothingNew": "Aucune nouvelle ligne sur cette photo",
    "unreadable": "Impossible de lire cette photo",
    "diskFull": "La mémoire du téléphone est pleine",
    "galleryDenied": "L’accès aux photos est désactivé"
  },
  "failureHints": {
    "notReceipt": "Posez-le à plat, bien éclairé, et réessayez, ou saisissez le total.",
    "nothingNew": "Descendez plus bas sur le ticket et réessayez.",
    "unreadable": "Essayez une autre photo ou saisissez le total.",
    "diskFull": "Libérez de l’espace et réessayez, ou saisissez le total.",
    "galleryDenied": "Photographiez le ticket ou saisissez le total."
  },
  "receiptTotal": "Total du ticket",
  "compare": "Comparer",
  "editTotal": "Corriger le total du ticket",
  "difference": "Écart",
  "outcomes": {
    "more": "{{amount}} de plus",
    "less": "{{amount}} de moins",
    "none": "Aucun",
    "unknown": "Inconnu"
  },
  "noticeTitles": {
    "totalOnly": "Seuls les totaux sont comparés",
    "noTotal": "Aucun total trouvé",
    "unbalanced": "Les lignes ne donnent pas le total"
  },
  "noticeBodies": {
    "totalOnly": "Avec une photo du ticket entier, chaque ligne est aussi vérifiée.",
    "noTotal": "Les lignes lues donnent {{sum}}. Ajoutez la fin du ticket ou saisissez son total.",
    "unbalanced": "Elles donnent {{sum}}\u00a0: la lecture comporte une erreur, aucune ligne n’est donc signalée. Touchez une ligne pour la corriger ou reprenez la photo."
  },
  "photoActions": {
    "addPhoto": "Ajouter une photo",
    "retake": "Reprendre",
    "addSection": "Ajouter la suite"
  },
  "groups": {
    "chargedMore": "Facturé plus cher",
    "chargedLess": "Facturé moins cher",
    "onlyOnReceipt": "Seulement sur le ticket",
    "notOnReceipt": "Absent du ticket",
    "unconfirmed": "À vérifier sur le papier"
  },
  "everythingMatches": "Toutes les lignes concordent",
  "linesMatch_one": "{{count}} autre ligne concorde",
  "linesMatch_other": "{{count}} autres lignes concordent",
  "linesAndTaxMatch_one": "{{count}} autre ligne et la taxe concordent",
  "linesAndTaxMatch_other": "{{count}} autres lignes et la taxe concordent",
  "taxMatches": "La taxe concorde",
  "charges": {
    "item": "Article",
    "deposit": "Consigne",
    "tax": "Taxe",
    "fee": "Frais",
    "coupon": "Coupon en pourcentage",
    "voucher": "Coupon ou bon d’achat"
  },
  "unnamedLine": "Ligne sans nom",
  "tag": "Étiquette",
  "expected": "Prévu",
  "bothAmounts": "{{expectedLabel}} {{expected}} · ticket {{charged}}",
  "notInTrip": "Absent de vos courses",
  "noLine": "Aucune ligne trouvée",
  "showTag": "Voir l’étiquette",
  "tagPictureHint": "Le prix a été lu sur cette photo, conservée 14\u00a0jours.",
  "addToTrip": "Ajouter aux courses",
  "added": "Ajouté aux courses",
  "corrections": "Erreur de lecture\u00a0?",
  "changeAmount": "Modifier {{amount}}",
  "pairWithItem": "Associer à un autre article",
  "pairWithLine": "Associer à une ligne",
  "typeUnreadLine": "Saisir d’après le ticket",
  "lineAmount": "Montant sur le ticket",
  "signLabel": "Type de ligne",
  "signs": {
    "charge": "Facturé",
    "deduction": "Déduit"
  },
  "calculatedTotal": "Votre total était de {{amount}}",
  "removePaid": "Retirer le total payé",
  "paidRemoved": "Total payé retiré"
};
