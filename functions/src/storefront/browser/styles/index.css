@import './base.css';
@import './components.css';
@import './forms.css';
@import './sheet.css';
@import './pages.css';
@import './live.css';
