header .checked {
  font-size: 0.875rem;
}
.records {
  margin-top: 4px;
  padding: 0;
  list-style: none;
}
.records li {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 8px 0;
}
.records li:last-child {
  padding-bottom: 0;
}
.records div {
  flex: 1;
  min-width: 0;
}
.records b {
  display: block;
}
.records img {
  width: 44px;
  height: 44px;
  padding: 7px;
  border-radius: 12px;
  background: #eff6ff;
}
.records p {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.records svg {
  color: var(--success);
}
.chip {
  display: inline-block;
  margin: 4px 4px 0 0;
  padding: 3px 10px;
  border-radius: 10px;
  font-size: 0.82rem;
  font-weight: 600;
}
.notice {
  padding: 12px;
  border-radius: 12px;
  font-size: 0.875rem;
}
main .warning {
  background: #fef3c7;
  color: #92400e;
}
main .danger {
  background: #fee2e2;
  color: var(--danger);
}
.records .void {
  color: var(--danger);
}
