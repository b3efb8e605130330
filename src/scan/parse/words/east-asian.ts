import type { WordList } from './word-list';

/** The totals of Japanese, Chinese and Korean receipts. */
export const eastAsian: WordList = {
  phrases: {
    total: '合計, 合计, 總計, 总计, 합계, 총액',
    finalTotal: `総合計, 総計, 合計金額, お買上計, お買上げ計, お買上合計, お会計, 領収金額, 請求金額,
      税込合計, 价税合计, 결제금액`,
    due: '应付, 应收, 應付, 받을금액',
    amount: '金額, 金额, 금액',
    subtotal: '小計, 小计, 소계',
    gross: '税込',
    tax: '消費税, 消費税等, 内消費税, 内税, 外税, 税額, 税额, 稅額, 税, 부가세',
    taxBase: '対象, 対象額, 税抜, 非課税, 과세',
    discount: '値引, 割引, 优惠, 折扣, 할인',
    itemCount: '点数, 数量, 수량',
    paid: 'お預り, お預かり, 預り, お支払, 实付, 实收',
    cash: '現金, 现金, 현금',
    card: 'クレジット, カード, 信用卡, 银行卡, 카드',
    change: 'お釣, おつり, 釣銭, 找零, 거스름돈',
    refund: '返金, 返品, 退款, 환불',
    unrelated: 'ポイント, 残高, 积分, 포인트',
    date: '日付, 日期, 일시',
    issueDate: '発行日, 請求日, 开票日期',
    deadline: '期限, 有效期',
    title: '領収書, 領収証, レシート, 請求書, 发票, 收据, 영수증',
    greeting: 'ありがとう, いらっしゃいませ, 欢迎, 谢谢, 감사합니다',
    businessType: '株式会社, 有限会社, 有限公司, 店',
    contact: '電話, 电话, 전화',
    registration: '登録番号, 사업자',
  },
};
