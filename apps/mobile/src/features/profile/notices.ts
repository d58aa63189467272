/** The publishers of LOINC and RxTerms ask for their first paragraphs word for word. */
export const NOTICES = [
  {
    source: 'LOINC 2.82',
    paragraphs: [
      'This material contains content from LOINC (http://loinc.org). LOINC is copyright © Regenstrief Institute, Inc. and the Logical Observation Identifiers Names and Codes (LOINC) Committee and is available at no cost under the license at http://loinc.org/license. LOINC® is a registered United States trademark of Regenstrief Institute, Inc.',
    ],
  },
  {
    source: 'RxTerms',
    paragraphs: [
      'This product uses publicly available data from the U.S. National Library of Medicine (NLM), National Institutes of Health, Department of Health and Human Services; NLM is not responsible for the product and does not endorse or recommend this or any other product.',
      'NLM creates, maintains and provides RxTerms, a United States Government product. Steadwell’s medicine names are from the releases of June and July 2026, so they do not reflect NLM’s most current data.',
    ],
  },
  {
    source: 'NHANES',
    paragraphs: [
      'How much a biomarker usually varies in one person was worked out from public-use data of the National Health and Nutrition Examination Survey 2001–2002 (CDC, National Center for Health Statistics). CDC did not make these calculations and does not endorse them.',
    ],
  },
] as const;
