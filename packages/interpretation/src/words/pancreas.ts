import { routine, soon, type PanelWords } from '../meaning';

export const PANCREAS_WORDS = {
  amylase: {
    about: 'Amylase is an enzyme from your pancreas and saliva glands that digests starch.',
    low: routine(
      'This is often harmless. At times it means the pancreas makes few enzymes.',
      'Mention any greasy stools or weight loss.',
    ),
    high: soon(
      'It rises when the pancreas or saliva glands are irritated, or the kidneys clear it slowly.',
      'Get care at once if you have strong belly pain.',
    ),
  },
  pancreaticAmylase: {
    about: 'This is the part of the starch enzyme amylase that comes from your pancreas.',
    low: routine(
      'It may mean little, or that the pancreas makes few enzymes.',
      'Mention any greasy stools or weight loss.',
    ),
    high: soon(
      'It rises when the pancreas is irritated, as by gallstones or alcohol, or when the kidneys are slow.',
      'Get care at once if you have strong belly pain.',
    ),
  },
  lipase: {
    about: 'Lipase is an enzyme from your pancreas that digests fat.',
    low: routine(
      'This mostly means little. At times the pancreas is making few enzymes.',
      'Mention any greasy stools or weight loss.',
    ),
    high: soon(
      'It rises when the pancreas is irritated. Some medicines and slow kidneys can also raise it.',
      'Get care at once if you have strong belly pain.',
    ),
  },
} satisfies PanelWords;
