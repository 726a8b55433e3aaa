export const CREDIT_TOPICS = ['engine', 'paint', 'tire', 'models', 'software'] as const;
export type CreditTopic = (typeof CREDIT_TOPICS)[number];

export interface Credit {
  /** Null for the licence tier `unstated`, whose rights are unknown. */
  licence: string | null;
  sources: string[];
}

/** The About screen shows this list, and `npm run generate:credits` writes it to docs/models.md. */
export const CREDITS: Record<CreditTopic, Credit[]> = {
  engine: [
    {
      licence: 'MIT',
      sources: ['KaroDievas/car-sound-classification-with-keras', 'itzmishra/test'],
    },
    { licence: 'CC BY 4.0', sources: ['Lima Filho et al. (doi:10.21227/1nyq-gb28)'] },
    {
      licence: 'CC0, CC BY',
      sources: [
        'Freesound (EnduringAutomotive, itinerantmonk108, JalynCatbtg, jlstaples, Kevaaq, unfa)',
        'ESC-50 (Karol Piczak, Freesound)',
      ],
    },
    {
      licence: 'CC BY 3.0, CC BY-SA 2.0, CC BY-SA 3.0',
      sources: [
        '0 A.D. (Wildfire Games)',
        'Asterisk core sounds (Allison Smith)',
        'LinCity-NG',
        'MegaGlest',
        'Red Eclipse',
      ],
    },
    {
      licence: null,
      sources: [
        'HL-CEAD (Sidiropoulos, Papakostas 2021)',
        'albarmo/skripsi-car-sound-identification',
        'amrrashed/Sound-Based-Vehicle-Diagnostics-Emergency-Signal-Recognition',
        'AwaisSabit/Car-Engine-Sounds-Dataset',
        'DGeorgeA/vroomie-app',
        'Engine Fault detection using CNN (harsimrat11)',
        'inditechreview-IiTR/a1virtualtech',
        'Minosh96/R26-IT-071',
        'Mop117/EH5TinyML',
        'RW2523/vehicle-health-intelligence-demo',
        'safa39652/Car-Engine-Fault-Detection',
        'Sanjayram3269/engineguard',
        'santifonttt/SAMSUNG-AI-PROJECT',
        'visweshvaras/MotoPulse',
        'yeomyeom/Sound-mechanic',
      ],
    },
  ],
  paint: [
    {
      licence: 'CC BY 4.0',
      sources: ['Roboflow (severity-damage, poli-h7nww/final-year-car-paint-defect)'],
    },
    { licence: 'CC0', sources: ['Car Parts and Car Damages (Humans in the Loop)'] },
    { licence: 'CC BY 2.0, CC BY-SA 2.0', sources: ['Open Images V7', 'COCO 2017'] },
    {
      licence: null,
      sources: [
        'Roboflow (agni-4nqn3, cardetecion, carpro, het-m73ej, inspeccion-de-calidad, project-kmnth, sangoonthego, seva-at1qy)',
        'NCAT12-DET (Gyimah et al., doi:10.1109/ACCESS.2024.3402668)',
        'Car Parts Segmentation (Pasupa et al. 2021)',
        'Comprehensive Car Damage',
        'iLujaina/car-damage',
        'Insolite-Solutions-SL/Damaged-Car-Parts-Recognition-System',
        'Car Damage Mask RCNN (jiyuan312986471)',
        'skolchin/car-damage',
      ],
    },
  ],
  tire: [
    { licence: 'MIT', sources: ['Markes10/smart-tire-analyzer'] },
    {
      licence: 'CC BY 4.0',
      sources: [
        'TyreNet (Pathmanaban P, Abishek C, Kousik Muthayala Sai, Karthick S, Aakash S, doi:10.17632/bn7ch8tvyp.1)',
      ],
    },
    {
      licence: null,
      sources: [
        'damithrm/Real-Time-Tire-Wear-Prediction-Using-Deep-Learning-and-Explainable-AI',
        'Ishan-Bhargava/NSD-tread-depth-regression',
        'MRC005/tyre-tread-analysis',
        'Tire Detection and Reading Tire Sidewall (zerrinbaycan)',
      ],
    },
  ],
  models: [{ licence: 'Apache 2.0', sources: ['EfficientNet-Lite0 (Google)'] }],
  software: [
    { licence: 'MIT', sources: ['React Native', 'Expo', 'Ionicons'] },
    { licence: 'Apache 2.0', sources: ['LiteRT'] },
    { licence: 'SIL Open Font License', sources: ['Raleway', 'DM Sans'] },
  ],
};
