#entries {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  grid-template-rows: minmax(0, 1fr);
  grid-auto-rows: 4.375rem;
  gap: 0.25rem 0.75rem;
  max-width: 60rem;
  height: 100%;
  margin: auto;
  padding: 1.75rem 2rem;
  list-style: none;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 50%;
  background: var(--gradient);
  font-family: var(--font-display);
  font-weight: 600;
  white-space: nowrap;
}
.label {
  display: flex;
  align-items: baseline;
  gap: 0 0.75rem;
  min-width: 0;
  max-width: 100%;
  font-weight: 500;
}
.name {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.badge {
  flex: none;
  color: var(--accent-text);
  font-size: 1.125rem;
}
.score {
  font: 600 2rem var(--font-display);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.rank {
  color: var(--text-secondary);
}

.row {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: 1.25rem;
  padding: 0 1rem;
}
.row .rank {
  width: 1.75rem;
  font: 500 1.5rem var(--font-display);
}
.row .avatar {
  width: 3.5rem;
  height: 3.5rem;
  font-size: 1.125rem;
}
.row .label {
  flex: 1;
  font-size: 1.875rem;
}

.podium {
  display: flex;
  grid-row: 1;
  flex-direction: column;
  align-items: center;
  justify-content: end;
  gap: 0.625rem;
}
.podium .avatar {
  width: 5.5rem;
  height: 5.5rem;
  border: 0.25rem solid var(--medal);
  font-size: 1.625rem;
}
.podium .label {
  flex-direction: column;
  align-items: center;
}
.step {
  display: flex;
  flex: 0 1 var(--step-height);
  flex-direction: column;
  align-items: center;
  align-self: stretch;
  min-height: 6rem;
  padding-top: 1rem;
  border-radius: 1.75rem 1.75rem 0 0;
  background: linear-gradient(var(--step-color, #3a3a3a), transparent);
  font-size: 1.25rem;
}
.step .score {
  font-size: 2.5rem;
}
.podium[data-rank="1"] {
  --medal: var(--gold);
  --step-color: var(--accent-fill);
  --step-height: 40%;
  grid-column: 2;
}
.podium[data-rank="1"]::before {
  content: "";
  flex: none;
  width: 3.75rem;
  height: 3.75rem;
  margin-bottom: -0.375rem;
  background: url("../images/trophy.webp") center / contain;
}
.podium[data-rank="1"] .avatar {
  width: 6.75rem;
  height: 6.75rem;
  font-size: 2rem;
}
.podium[data-rank="1"] .rank {
  color: var(--text);
}
.podium[data-rank="2"] {
  --medal: var(--silver);
  --step-height: 31%;
  grid-column: 1;
}
.podium[data-rank="3"] {
  --medal: var(--bronze);
  --step-height: 24%;
  grid-column: 3;
}
