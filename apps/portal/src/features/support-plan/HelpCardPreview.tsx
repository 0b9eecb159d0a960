import type { HelpCardFields } from '@daily-routine/domain/help-card/schemas';
import type { ReactElement } from 'react';
import { PictureTile } from '../../components/PictureTile';
import classes from './HelpCard.module.css';

export function HelpCardPreview({ card }: { card: HelpCardFields }): ReactElement {
  return (
    <div className={classes.card}>
      <p className={classes.headline}>{card.headline}</p>
      <ul className={classes.lines}>
        {card.lines.map(({ icon, text }, index) => (
          <li key={index} className={classes.line}>
            <PictureTile picture={icon} size={52} background="var(--color-surface)" />
            {text}
          </li>
        ))}
      </ul>
    </div>
  );
}
