export interface Source {
  authors: string;
  title: string;
  place: string;
  url: string;
}

const doi = (name: string): string => `https://doi.org/${name}`;

export const sources = {
  bolli1984: {
    authors: 'Bolli GB, Gerich JE.',
    title:
      'The “dawn phenomenon”—a common occurrence in both non-insulin-dependent and insulin-dependent diabetes mellitus.',
    place: 'N Engl J Med 1984;310(12):746–750.',
    url: doi('10.1056/NEJM198403223101203'),
  },
  carroll2005: {
    authors: 'Carroll MF, Schade DS.',
    title: 'The dawn phenomenon revisited: implications for diabetes therapy.',
    place: 'Endocr Pract 2005;11(1):55–64.',
    url: doi('10.4158/EP.11.1.55'),
  },
  monnier2013: {
    authors: 'Monnier L, Colette C, Dejager S, Owens D.',
    title:
      'Magnitude of the dawn phenomenon and its impact on the overall glucose exposure in type 2 diabetes: is this of concern?',
    place: 'Diabetes Care 2013;36(12):4057–4062.',
    url: doi('10.2337/dc12-2127'),
  },
  barua2024: {
    authors: 'Barua S, Glantz N, Larez A, Bevier W, Sabharwal A, Kerr D.',
    title:
      'A probabilistic computation framework to estimate the dawn phenomenon in type 2 diabetes using continuous glucose monitoring.',
    place: 'Sci Rep 2024.',
    url: doi('10.1038/s41598-024-52461-1'),
  },
  somogyi1959: {
    authors: 'Somogyi M.',
    title: 'Exacerbation of diabetes by excess insulin action.',
    place: 'Am J Med 1959;26(2):169–191.',
    url: doi('10.1016/0002-9343(59)90307-9'),
  },
  choudhary2013: {
    authors: 'Choudhary P, Davies C, Emery CJ, Heller SR.',
    title:
      'Do high fasting glucose levels suggest nocturnal hypoglycaemia? The Somogyi effect—more fiction than fact?',
    place: 'Diabet Med 2013;30(8):914–917.',
    url: doi('10.1111/dme.12175'),
  },
  huang2022: {
    authors: 'Huang Y, Lou X, Huang W, Qiu J, Jiang C, Sun J, Tao X.',
    title:
      'Confirmation of the absence of Somogyi effect in patients with type 2 diabetes by retrospective continuous glucose monitoring systems.',
    place: 'Int J Endocrinol 2022.',
    url: doi('10.1155/2022/6599379'),
  },
  gonzalezVidal: {
    authors: 'González-Vidal T, Rivas-Otero D, Agüeria-Cabal P, et al.',
    title:
      'Post-hypoglycemic nocturnal hyperglycemia in type 1 diabetes: the Somogyi hypothesis revisited.',
    place: 'PMID 40465171.',
    url: doi('10.1007/s42000-025-00680-0'),
  },
  ada: {
    authors: 'American Diabetes Association.',
    title: 'Section 6: Glycemic goals and hypoglycemia.',
    place: 'Clinical Diabetes 42(2):196.',
    url: 'https://diabetesjournals.org/clinical/article-split/42/2/196/154461/Section-6-Glycemic-Goals-and-Hypoglycemia',
  },
  battelino2019: {
    authors: 'Battelino T, Danne T, Bergenstal RM, et al.',
    title:
      'Clinical targets for continuous glucose monitoring data interpretation: recommendations from the International Consensus on Time in Range.',
    place: 'Diabetes Care 2019;42(8):1593–1603.',
    url: doi('10.2337/dci19-0028'),
  },
  battelino2023: {
    authors: 'Battelino T, et al.',
    title:
      'Continuous glucose monitoring and metrics for clinical trials: an international consensus statement.',
    place: 'Lancet Diabetes Endocrinol 2023;11(1):42–57.',
    url: doi('10.1016/S2213-8587(22)00319-9'),
  },
  mensh2013: {
    authors: 'Mensh BD, Wisniewski NA, Neil BM, Burnett DR.',
    title:
      'Susceptibility of interstitial continuous glucose monitor performance to sleeping position.',
    place: 'J Diabetes Sci Technol 2013;7(4):863–870.',
    url: doi('10.1177/193229681300700408'),
  },
  sleepWindow2023: {
    authors: '',
    title:
      'What difference does sleep make? Continuous glucose monitoring metrics during fixed-overnight time versus sleep periods among older adults with type 1 diabetes.',
    place: 'J Sleep Res, online 2023, e14106.',
    url: doi('10.1111/jsr.14106'),
  },
  gu2020: {
    authors: 'Gu C, Brereton N, Schweitzer A, et al.',
    title:
      'Metabolic effects of late dinner in healthy volunteers—a randomized crossover clinical trial.',
    place: 'J Clin Endocrinol Metab 2020;105(8):2789–2802.',
    url: doi('10.1210/clinem/dgaa354'),
  },
  turner2001: {
    authors: 'Turner BC, Jenkins E, Kerr D, Sherwin RS, Cavan DA.',
    title:
      'The effect of evening alcohol consumption on next-morning glucose control in type 1 diabetes.',
    place: 'Diabetes Care 2001;24(11):1888–1893.',
    url: doi('10.2337/diacare.24.11.1888'),
  },
  tsalikian2005: {
    authors: 'Tsalikian E, et al.',
    title:
      'Impact of exercise on overnight glycemic control in children with type 1 diabetes mellitus.',
    place: 'J Pediatr 2005;147(4):528–534.',
    url: doi('10.1016/j.jpeds.2005.04.065'),
  },
  meier2012: {
    authors: 'Meier JJ.',
    title: 'GLP-1 receptor agonists for individualized treatment of type 2 diabetes mellitus.',
    place: 'Nat Rev Endocrinol 2012.',
    url: doi('10.1038/nrendo.2012.140'),
  },
} satisfies Record<string, Source>;
