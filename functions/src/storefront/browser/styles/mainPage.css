.poster {
  position: relative;
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: 20px;
  background: var(--text);
  color: #fff;
}
.poster > .pill {
  position: absolute;
  top: 14px;
  left: 14px;
}
.poster > .icon-button {
  position: absolute;
  top: 10px;
  right: 10px;
}
.poster-caption {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 2px;
  padding: 56px 18px 18px;
  background: linear-gradient(transparent, rgb(15 18 30 / 62%) 56px, rgb(15 18 30 / 86%));
  font-size: 0.875rem;
}
.poster-caption .button {
  margin-top: 10px;
  border-radius: 99px;
}
.poster-title {
  font-size: 1.5rem;
  line-height: 1.25;
}

.product-grid {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px;
}
.product-card {
  display: flex;
  flex-direction: column;
  height: 100%;
  padding-bottom: 12px;
  overflow: hidden;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: var(--shadow);
  font-size: 0.875rem;
}
.product-card > .two-lines {
  margin: 10px 12px 2px;
}
.product-card > .price {
  margin: auto 12px 0;
}

.carousel {
  display: flex;
  gap: 12px;
  margin: 0 calc(-1 * var(--gutter));
  padding: 0 var(--gutter) 4px;
  overflow-x: auto;
  scroll-padding: var(--gutter);
  scroll-snap-type: x proximity;
  scrollbar-width: none;
}
.carousel > li {
  flex: 0 0 152px;
  min-width: 0;
  scroll-snap-align: start;
}
.video-card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  height: 100%;
  font-size: 0.875rem;
  line-height: 1.35;
}
.video-product {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: auto;
  padding: 6px;
  border-radius: 12px;
  background: var(--surface);
  box-shadow: var(--shadow);
  font-size: 0.75rem;
  line-height: 1.2;
}
.video-product .picture {
  width: 36px;
  height: 36px;
  border-radius: 8px;
}
.video-product .price {
  overflow: hidden;
  font-size: 0.8125rem;
  text-overflow: ellipsis;
}

.regulars {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 14px 12px;
  line-height: 1.2;
}
.regulars li {
  display: flex;
  align-items: center;
  gap: 10px;
}
.regular-rank {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--brand-tint);
  color: var(--brand-text);
  font-weight: 700;
}
.regulars li:nth-child(-n + 3) .regular-rank {
  background: var(--brand);
  color: var(--on-brand);
}
