/** The classes of medicines that share a risk, and not a use. */
export const HAZARDS = {
  /** They can break red cells, most of all where G6PD is low. */
  redCellStraining: {
    ingredients: /nitrofurantoin|dapsone|primaquine|rasburicase|sulfamethoxazole|methyldopa|ribavirin/,
  },
  /** They slow the breakdown of warfarin, statins and transplant medicines. */
  interacting: {
    ingredients:
      /(?:clari|ery)thromycin|floxacin$|metronidazole|(?:flu|mi|vori)conazole|sulfamethoxazole|amiodarone/,
    raises: ['theophylline', 'carbamazepine', 'clozapine'],
  },
  /** They do so for statins and transplant medicines, but hardly for warfarin. */
  enzymeBlocking: { ingredients: /diltiazem|verapamil|ritonavir|cobicistat|(?:itra|posa)conazole/ },
  /** They can upset the heart's rhythm where potassium or magnesium is low. */
  qtProlonging: {
    ingredients:
      /darone$|sotalol|dofetilide|flecainide|quinidine|disopyramide|methadone|italopram$|haloperidol|chlorpromazine|ziprasidone|domperidone|ondansetron|(?:clari|ery)thromycin|moxifloxacin/,
    oftenLocal: true,
  },
  /** They can harm a growing baby, while others of their own class don't. */
  teratogen: { ingredients: /mycophenolate|flunomide$|topiramate|lidomide$|bosentan/ },
} as const;
