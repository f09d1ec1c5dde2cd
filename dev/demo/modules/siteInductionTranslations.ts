import type { OutlineTranslation } from './moduleOutline';

// Model-translated. They are published as unreviewed, so the player marks them as machine-translated.

export const siteInductionInVietnamese: OutlineTranslation = {
  title: 'Hướng dẫn an toàn công trường',
  steps: [
    [
      'Ký tên mỗi ngày',
      'Ký tên khi đến. Ký tên khi về. Khi có sự cố khẩn cấp, chúng tôi dùng danh sách này để kiểm tra mọi người đều an toàn.',
    ],
    [
      'Mang đồ bảo hộ',
      'Luôn đội mũ bảo hộ, mặc áo phản quang và mang giày bảo hộ. Biển báo màu xanh dương cho biết khi nào cần thêm đồ bảo vệ mắt hoặc tai. Thay ngay đồ bảo hộ bị hỏng.',
    ],
    [
      'Tránh xa máy móc đang vận hành',
      'Người lái không phải lúc nào cũng thấy bạn. Hãy đi trên lối đi có kẻ vạch. Chờ người lái dừng lại và ra hiệu cho bạn đi qua. Không bao giờ đi dưới vật đang được nâng.',
    ],
    [
      'Giữ sức khỏe khi trời nóng',
      'Uống nước thường xuyên, trước khi thấy khát. Nghỉ giải lao trong bóng mát. Nếu thấy chóng mặt hoặc buồn nôn, hãy ngừng làm việc và báo cho người khác.',
    ],
    [
      'Dừng lại nếu không an toàn',
      'Bạn có quyền ngừng công việc không an toàn. Báo ngay cho giám sát viên về mọi mối nguy, thương tích và sự cố suýt xảy ra. Không ai được phạt bạn vì đã lên tiếng.',
    ],
    [
      'Khi chuông báo động reo',
      'Ngừng làm việc và đi bộ đến điểm tập trung. Hãy tìm biển báo màu xanh lá này. Ở đó cho đến khi người phụ trách sơ tán cho phép đi. Nếu có nguy hiểm đến tính mạng, hãy gọi 000.',
    ],
  ],
  questions: [
    ['Bạn phải mang gì ở chân tại công trường?', 'Giày bảo hộ', 'Giày thể thao', 'Dép kẹp', 'Giày tây'],
    ['Bạn phải đội gì trên đầu?', 'Mũ bảo hộ', 'Mũ lưỡi trai', 'Mũ che nắng', 'Tai nghe'],
    ['Xe nâng đang tới. Bạn làm gì?', 'Chờ người lái dừng lại', 'Chạy băng qua phía trước'],
    [
      'Bạn thấy một mối nguy. Khi nào bạn báo cho giám sát viên?',
      'Ngay lập tức',
      'Vào cuối tuần',
      'Chỉ khi có người bị thương',
    ],
    ['Chuông báo động reo. Bạn đi đâu?', 'Điểm tập trung', 'Phòng ăn', 'Bãi đậu xe', 'Nhà vệ sinh'],
  ],
};

export const siteInductionInArabic: OutlineTranslation = {
  title: 'التعريف بالسلامة في الموقع',
  steps: [
    [
      'سجّل حضورك كل يوم',
      'سجّل دخولك عند الوصول. سجّل خروجك عند المغادرة. في حالات الطوارئ نستخدم هذه القائمة للتأكد من سلامة الجميع.',
    ],
    [
      'ارتدِ معدات السلامة',
      'ارتدِ الخوذة والسترة العاكسة وحذاء السلامة في كل الأوقات. تبيّن اللافتات الزرقاء متى تحتاج إلى المزيد، مثل واقي العينين أو الأذنين. استبدل المعدات التالفة فورًا.',
    ],
    [
      'ابتعد عن الآليات المتحركة',
      'لا يستطيع السائقون رؤيتك دائمًا. ابقَ في ممر المشاة المحدد. انتظر حتى يتوقف السائق ويشير لك بالمرور. لا تمشِ أبدًا تحت حمولة مرفوعة.',
    ],
    [
      'اعتنِ بنفسك في الحر',
      'اشرب الماء باستمرار قبل أن تشعر بالعطش. خذ استراحتك في الظل. إذا شعرت بدوار أو غثيان فتوقف عن العمل وأخبر أحدًا.',
    ],
    [
      'توقف إذا لم يكن العمل آمنًا',
      'من حقك أن توقف العمل غير الآمن. أبلغ مشرفك فورًا عن كل خطر أو إصابة أو حادث كاد أن يقع. لا يجوز معاقبتك على الإبلاغ.',
    ],
    [
      'عند سماع الإنذار',
      'توقف عن العمل وامشِ إلى نقطة التجمع. ابحث عن هذه اللافتة الخضراء. ابقَ هناك حتى يسمح لك مسؤول الإخلاء بالمغادرة. إذا كانت حياة أحد في خطر فاتصل بالرقم 000.',
    ],
  ],
  questions: [
    ['ماذا يجب أن ترتدي في قدميك في الموقع؟', 'حذاء السلامة', 'حذاء رياضي', 'شبشب', 'حذاء رسمي'],
    ['ماذا يجب أن ترتدي على رأسك؟', 'خوذة السلامة', 'قبعة رياضية', 'قبعة شمس', 'سماعات'],
    ['رافعة شوكية تقترب. ماذا تفعل؟', 'أنتظر حتى يتوقف السائق', 'أركض من أمامها'],
    ['رأيت خطرًا. متى تخبر مشرفك؟', 'فورًا', 'في نهاية الأسبوع', 'فقط إذا أصيب أحد'],
    ['انطلق الإنذار. إلى أين تذهب؟', 'نقطة التجمع', 'غرفة الطعام', 'موقف السيارات', 'دورات المياه'],
  ],
};
