export const SAFETY_NOTICE =
  'Ripwise is a planning aid. Measure your saw’s actual kerf, make a test cut, and check each size ' +
  'before you cut. Follow your saw’s safety rules, and wear eye and ear protection.';
