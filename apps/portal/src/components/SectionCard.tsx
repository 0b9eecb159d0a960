import { Text, Title } from '@mantine/core';
import { useId, type ReactElement, type ReactNode } from 'react';
import classes from './SectionCard.module.css';

interface SectionCardProps {
  /** The section's `h2` and accessible name. */
  title?: string;
  description?: ReactNode;
  /** Typically `<Button variant="subtle" size="sm">`. */
  action?: ReactNode;
  children: ReactNode;
}

export function SectionCard({
  title,
  description,
  action,
  children,
}: SectionCardProps): ReactElement {
  const titleId = useId();

  if (title === undefined) {
    return <div className={classes.card}>{children}</div>;
  }
  return (
    <section className={classes.card} aria-labelledby={titleId}>
      <div className={classes.header}>
        <Title id={titleId} order={2} size="h3">
          {title}
        </Title>
        {action && <div className={classes.action}>{action}</div>}
        {description && (
          <Text component="div" size="sm" c="dimmed" className={classes.description}>
            {description}
          </Text>
        )}
      </div>
      {children}
    </section>
  );
}
