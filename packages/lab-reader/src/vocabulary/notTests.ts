import { containing, exactly, startingWith } from './phrases';

/** Labels of the patient's, the order's and the laboratory's details. */
export const PAPERWORK = startingWith(`
  age, alter, edad, idade, eta, yas, leeftijd, wiek, sex[eo]?, gender, geschlecht, sesso, cinsiyeti?, dob, born, geb,
  dat[aeu]m?, fecha, tarih, time, hours, heure, hora, pages?, seite, pagina, pag, sayfa, strona, tel[a-z]*[fp]h?on[a-z]*, tel,
  phone, fone, fax, mobile?, e-?mail, name, nom, nombre, nome, pa[tcz]ient[a-z]*, doctor, dr, physician, medecin, medico,
  arzt, address, adresse, direccion, endereco, room, bed, ward, suite, zip, id, pid, uhid, mrn, npi, nhs, cpf, cnpj, crm,
  dni, no, nr, number, account, accession, order[a-z]*, auftrag[a-z]*, dossier, requisition, proto[ck]ol[a-z]*,
  barcode, invoice, price, amount, version, lab (?:no|id|ref), (?:sample|specimen) (?:no|id|type), collect(?:ed|ion),
  received, report[a-z]*, printed, signed, status, dose, dosis, qty, quantity, refills?
`);

export const CONTACT = containing(`
  tel, phone, fax, mob, street, road, avenue, boulevard, lane, sector, plot, floor, p\\.?o\\.? box, pin code, [a-z]*stras+e, rue,
  cedex, calle, avenida, rua, viale, licen[cs]e, (?:reg[a-z]*|lab[a-z]*)\\.? (?:no|number|id|code)
`);

/** Signs that the sample was water or soil. */
export const NOT_FROM_A_PATIENT = containing(
  `
  (?:water|soil) (?:analysis|quality|sample|test(?:ing)?), (?:drinking|potable|ground|waste|tap|(?:bore\\W?)?well|pool) water,
  (?:trink|ab)wasser[a-z]*, (?:eau|agua|acqua) pota[bv][a-z]+, hardness, (?:gesamt)?harte, durete, durez+a,
  (?:dissolved|suspended) solids, al[ck]alini[dt][a-z]+, (?:residual|free) chlorine, cloro (?:residual|libre), ntu,
  (?:total|fa?ecal) coliforms?, oxygen demand, dissolved oxygen, electrical conductivity
`,
  'g',
);

/** Measured on the patient and not in a sample, though some reports list them with a unit and a range. */
export const VITAL_SIGN = startingWith(`
  (?:body )?(?:weight|height|temperature), body surface, pain (?:score|severity), .*pulse oximetry, (?:calculated )?bmi, imc, body mass, waist, poids, taille, gewicht, gros+e(?! [a-z]), peso(?! e?spec), talla, altura, altezza,
  pulse, (?:heart|resp[a-z]*) rate, spo2, (?:systolic|diastolic|blood pressure), bp, o/e, alcohol (?:consumption|intake|units)
`);

/** What a report says about its assay, with a number and often with the test's own unit. */
export const ASSAY_FACT = startingWith(`
  (?:(?:analytical|functional|assay|clinical) )?(?:sensitivity|specificity), specifications?, linearity, (?:int(?:ra|er))\\W*assay,
  (?:(?:lower|upper) )?limite? (?:of|de) (?:detec|quanti|cuanti)[a-z]+, (?:detection|reporting|quanti[a-z]+) limit, l?lo[dq],
  (?:conversion|dilution) factor, cut\\W*off, threshold, seuil, sensibili[a-z]+, nachweisgrenze, umrechnung
`);

/** The start of a remark, which may quote numbers of any kind. */
export const REMARK = startingWith(`
  notes?, nota, comments?, commentaires?, comentarios?, commento, remarks?, remarque, interpret[a-z]+, obs,
  observac[a-z]+, hinweis, bemerkung, beurteilung, kommentar, clinical (?:notes?|info[a-z]*|details|significance)
`);

/** Words that a sentence has and a test's name has not. */
export const SENTENCE_WORD = containing(`
  is, are, your, this, that, which, can, ist, sind, ihre?[mnrs]?, sont, votre, que, puede, pode, sono, che
`);

/** The start of a line that says how, or in what, a test was measured. */
export const METHOD_LABEL = startingWith(`
  meth?od[a-z]*, techni[a-z]+, tecnica, (?:primary )?sample(?: type)?, specimen(?: type)?, materiale?, muestra,
  tipo de (?:muestra|amostra), amostra, campione, echantillon, instruments?, equip[a-z]*, analy[sz]er
`);

export const METHOD = containing(`
  meth?od[a-z]*, calcul[a-z]*, calc, derived, berechnet, [a-z]*(?:metr(?:y|ie|ia|ic[oa]?|ique|isch)), [a-z]*assay,
  [a-z]*lumines[a-z]+, en[zs][iy]mati[a-z]+, [ck]ineti[a-z]+, imped[ae]n[a-z]+, microscop[a-z]+, hexo[kq]u?inas[ae],
  urease, uricase, jaffe, biuret, diazo, westergren, ifcc, hplc, ise, e?clia, cmia, elisa, elfa, [a-z]+-p[oa][dp], bcg, uv
`);

/** Stands in a name's place where a line gives the result above it in another form. */
export const RESTATEMENT = exactly(`
  soit, ou, or, o, oder, entspricht, entspr\\.?, bzw\\.?, i\\.?e\\.?, (?:valor |valeur )?abs(?:olu[a-z]*|\\.)?(?: count)?,
  \\(?(?:ifcc|ngsp|dcct|si)\\)?
`);

/** Joins a name to its value in a sentence: "Ferritin was 18". */
export const LINKING_WORD = exactly(`
  is, was, are, were, of, at, measured, ist, war, betragt, betrug, von, bei, liegt, lag, est, etait, de, a, es,
  fue, foi, e, era, di
`);

/** A word that can't end a name, so the name goes on in the next line. */
export const UNFINISHED =
  /(?:[,/&(-]|(?<![a-z])(?:of|by|in|and|with|to|for|de|del|della|di|do|da|du|des|en|em|der|im))$/;

/** Comes before a name in a sentence and is no part of it: "and your ferritin". */
export const LEADS_UP_TO_NAME = exactly(`
  and, the, your, his, her, an?, with, but, while, shows?, showed, were, und, der, die, das, ihre?, ein(?:en?)?, mit, et,
  les?, la, votre, une?, avec, y, el, su, con, e, o, com, il
`);

/** A row's name that means something only with the heading above it: "Bilirubin", then "Direct". */
export const SUBTYPE = exactly(`
  totale?, gesamt, (?:in)?dire[ckt]?t[aeo]?, (?:un)?conjugated, conjuguee, free, libre, livre, frei, fasting, a jeun,
  nuchtern, random, post\\W*prandial, patient
`);
